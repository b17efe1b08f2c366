package community

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/devicesync"
)

// playerIndex finds the user's players by id and name, and creates those that the site's plays introduce.
type playerIndex struct {
	namesByID map[string]string
	idsByName map[string]string
	// idsByFormerName holds the players whose rename or merge the site has not received, by their earlier name.
	idsByFormerName map[string]string
	// ownID is the player who is the user, or "".
	ownID       string
	ownUsername string
	now         time.Time
	// creations holds the changes that store the created players.
	creations []devicesync.Change
}

func newPlayerIndex(entries []devicesync.Entry[devicesync.Player], ownUsername string, now time.Time) *playerIndex {
	index := &playerIndex{
		namesByID: map[string]string{}, idsByName: map[string]string{}, idsByFormerName: map[string]string{},
		ownUsername: ownUsername, now: now,
	}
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

// addFormerName keeps the first playerID of a name: plays come oldest first, and a rename does not edit them.
func (i *playerIndex) addFormerName(name, playerID string) {
	if key := normalizeName(name); i.idsByFormerName[key] == "" && i.namesByID[playerID] != "" {
		i.idsByFormerName[key] = playerID
	}
}

// findPlayerID returns the player for a seat on the site, or "". username is empty for a guest.
func (i *playerIndex) findPlayerID(name, username string) string {
	if i.isOwnUsername(username) && i.ownID != "" {
		return i.ownID
	}
	return i.idsByName[normalizeName(name)]
}

// resolvePlayerID returns the player for a seat on the site, whom it creates unless one has or had name.
func (i *playerIndex) resolvePlayerID(name, username string) string {
	if playerID := cmp.Or(i.findPlayerID(name, username), i.idsByFormerName[normalizeName(name)]); playerID != "" {
		return playerID
	}
	player := devicesync.Player{ID: uuid.NewString(), Name: name, IsMe: i.isOwnUsername(username), UpdatedAt: i.now}
	i.addPlayer(player)
	i.creations = append(i.creations, devicesync.NewUpsert(player, 0))
	return player.ID
}

// isReplacement reports whether a seat with username that went from oldName to newName has another person in it.
// After a rename or a merge, no player has oldName.
func (i *playerIndex) isReplacement(username, oldName, newName string) bool {
	oldID := i.findPlayerID(oldName, username)
	return oldName != newName && oldID != "" && oldID != i.idsByName[normalizeName(newName)]
}

// hasName reports whether a player has exactly name, letter case included.
func (i *playerIndex) hasName(name string) bool {
	return i.namesByID[i.idsByName[normalizeName(name)]] == name
}

// getUsername returns the username of the player called name. Only the user's own is known.
func (i *playerIndex) getUsername(name string) string {
	if i.ownID != "" && i.namesByID[i.ownID] == name {
		return i.ownUsername
	}
	return ""
}

func (i *playerIndex) isOwnUsername(username string) bool {
	return strings.EqualFold(username, i.ownUsername)
}

func normalizeName(name string) string {
	return strings.ToLower(strings.Join(strings.Fields(name), " "))
}
