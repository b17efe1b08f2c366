import { getBaseLanguage } from './language.js';
import { isAnswered } from './questions.js';

const MAX_UTTERANCE_LENGTH = 1000;
const MAX_CAPTION_LENGTH = 96;

const SENTENCE_BOUNDARY = /(?<=[.!?…]) (?=[\p{Lu}¿¡])/u;

/** The regions that are passed to the recogniser. The first of each language is its default. */
const RECOGNITION_REGIONS = {
  en: ['US', 'GB', 'AU', 'CA', 'IE', 'IN', 'NZ', 'ZA'],
  de: ['DE', 'AT', 'CH'],
  fr: ['FR', 'BE', 'CA', 'CH'],
  es: ['ES', 'CL', 'CO', 'MX', 'US'],
};

/** Returns the tag to recognise speech in. iOS refuses a bare `de`, and a pair such as `en-DE`. */
export function getRecognitionTag(languageTag) {
  const [language, region] = languageTag.split('-');
  const regions = RECOGNITION_REGIONS[language];
  return `${language}-${regions.includes(region) ? region : regions[0]}`;
}

/** Splits one line into chunks of at most `maxLength` characters, after a space where possible. */
const splitAtSpaces = (line, maxLength) =>
  line.match(new RegExp(`.{1,${maxLength - 1}}(?: |$)|.{${maxLength}}`, 'g')) ?? [];

function splitUtterances(text, language) {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => splitAtSpaces(sentence, MAX_UTTERANCE_LENGTH))
    .map((chunk) => ({ text: chunk, language }));
}

function listCaveats(t, { status, uncoveredText }) {
  if (status === 'answered') return [];
  if (status === 'waiting') return [t('voice.noRulebook')];
  const summary = `${t(`ask.status.${status}`)}.`;
  if (status !== 'partial') return [summary];
  return [
    summary,
    uncoveredText ? t('ask.partial.uncovered', { text: uncoveredText }) : t('ask.partial.closest'),
  ];
}

/**
 * Lists what is spoken for a finished `question`: any caveat, then each passage and its page.
 * A passage is in its rulebook's language, and the rest in the language of `i18n`.
 * @returns {{ text: string, language: string }[]}
 */
export function listUtterances({ t, language: languageTag }, question) {
  const language = getBaseLanguage(languageTag);
  const caveats = listCaveats(t, question).map((text) => ({ text, language }));
  if (!isAnswered(question)) return caveats;

  const utterances = [...caveats];
  let previousCitation;
  for (const { text, sourceIndex } of question.answerSegments) {
    const { rulebookTitle, page, lang } = question.sources[sourceIndex];
    const citation = t('voice.citation', { title: rulebookTitle, page });
    utterances.push(...splitUtterances(text, lang || language));
    if (citation !== previousCitation) utterances.push({ text: citation, language });
    previousCitation = citation;
  }
  return utterances;
}

/** Returns the few lines of `text` that the speech has reached, split at `spokenLength`. */
export function getCaption(text, spokenLength) {
  let offset = Math.min(spokenLength, text.length);
  for (const chunk of splitAtSpaces(text, MAX_CAPTION_LENGTH)) {
    if (offset <= chunk.length) {
      return { spokenText: chunk.slice(0, offset), remainingText: chunk.slice(offset) };
    }
    offset -= chunk.length;
  }
  return { spokenText: '', remainingText: '' };
}
