package community

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/devicesync"
)

// playerIndex finds the user's players by id and name, and creates those that the site's plays introduce.
type playerIndex struct {
	namesByID map[string]string
	idsByName map[string]string
	// ownID is the player who is the user, or "".
	ownID       string
	ownUsername string
	now         time.Time
	// creations holds the changes that store the created players.
	creations []devicesync.Change
}

func newPlayerIndex(entries []devicesync.Entry[devicesync.Player], ownUsername string, now time.Time) *playerIndex {
	index := &playerIndex{namesByID: map[string]string{}, idsByName: map[string]string{}, ownUsername: ownUsername, now: now}
	for _, entry := range entries {
		if entry.Value != nil {
			index.addPlayer(*entry.Value)
		}
	}
	return index
}

func (i *playerIndex) addPlayer(player devicesync.Player) {
	i.namesByID[player.ID], i.idsByName[normalizeName(player.Name)] = player.Name, player.ID
	if player.IsMe {
		i.ownID = player.ID
	}
}

// resolvePlayerID returns the player for a seat on the site. username is empty for a guest.
func (i *playerIndex) resolvePlayerID(name, username string) string {
	isMe := strings.EqualFold(username, i.ownUsername)
	if isMe && i.ownID != "" {
		return i.ownID
	}
	if playerID, exists := i.idsByName[normalizeName(name)]; exists {
		return playerID
	}
	player := devicesync.Player{ID: uuid.NewString(), Name: name, IsMe: isMe, UpdatedAt: i.now}
	i.addPlayer(player)
	i.creations = append(i.creations, devicesync.NewUpsert(player, 0))
	return player.ID
}

// isReplacement reports whether a seat that went from oldName to newName has another person in it.
// After a rename or a merge, no player has oldName.
func (i *playerIndex) isReplacement(oldName, newName string) bool {
	oldID, exists := i.idsByName[normalizeName(oldName)]
	return exists && oldID != i.idsByName[normalizeName(newName)]
}

// hasName reports whether a player has exactly name, letter case included.
func (i *playerIndex) hasName(name string) bool {
	return i.namesByID[i.idsByName[normalizeName(name)]] == name
}

func (i *playerIndex) isOwnName(name string) bool {
	return i.ownID != "" && i.namesByID[i.ownID] == name
}

func normalizeName(name string) string {
	return strings.ToLower(strings.Join(strings.Fields(name), " "))
}
