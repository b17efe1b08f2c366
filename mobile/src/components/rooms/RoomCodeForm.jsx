import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roomCodeSchema } from '../../lib/table/room.js';
import { useCheckRoomCode } from '../../state/rooms/roomActions.js';
import { fonts } from '../../theme/index.js';
import { Intro } from '../ui/Intro.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { SingleFieldForm } from '../ui/SingleFieldForm.jsx';

/** Calls `onFound(roomCode)` once the typed code has led to a room with a seat. */
export function RoomCodeForm({ onFound }) {
  const { t } = useTranslation();
  const checkRoomCode = useCheckRoomCode();

  async function submitCode(roomCode) {
    await checkRoomCode(roomCode);
    onFound(roomCode);
  }

  return (
    <ScrollBody>
      <Intro title={t('rooms.join.prompt')} message={t('rooms.join.hint')} />
      <SingleFieldForm
        label={t('rooms.code')}
        schema={roomCodeSchema}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        inputStyle={styles.input}
        button={{ label: t('rooms.join.find') }}
        onSubmit={submitCode}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.semibold, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
