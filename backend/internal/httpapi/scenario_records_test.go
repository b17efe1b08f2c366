package httpapi_test

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"quibble/backend/api"
)

// recordTemplates holds valid data for each writable type of synced record. $ID stands for the record's id.
var recordTemplates = map[api.RecordType]string{
	api.RecordTypeGame:           `{"id": "$ID", "name": "Harbor"}`,
	api.RecordTypePlayer:         `{"id": "$ID", "name": "Ada", "color": "#112233", "isMe": false, "updatedAt": "2026-03-01T20:00:00Z"}`,
	api.RecordTypeCollectionItem: `{"gameId": "$ID", "gameNames": {"$ID": "Harbor"}, "addedAt": "2026-03-01T20:00:00Z"}`,
	api.RecordTypeWishlistItem:   `{"gameId": "$ID", "gameNames": {"$ID": "Harbor"}, "level": 1, "note": "", "updatedAt": "2026-03-01T20:00:00Z"}`,
	api.RecordTypePlay:           buildPlayTemplate("", "$ID"),
	api.RecordTypeQuestion: `{
		"id": "$ID", "gameId": "171", "gameNames": {"171": "Chess"}, "text": "Who starts?", "status": "answered",
		"viaVoice": false, "createdAt": "2026-03-01T20:00:00Z", "answerSegments": [{"text": "White."}],
		"sources": [{
			"id": "$ID", "rulebookId": "$ID", "rulebookTitle": "Rules", "page": 1, "pageCount": 1, "section": "",
			"excerpt": "White.", "lang": "en", "rects": [{"x": 0, "y": 0, "width": 1, "height": 1}]
		}]
	}`,
}

func buildPlayTemplate(note, photoID string) string {
	return fmt.Sprintf(`{
		"id": "$ID", "gameId": "171", "gameNames": {"171": "Chess"}, "playedAt": "2026-03-01", "durationMin": 30,
		"place": "Home", "note": %q, "mode": "competitive", "isLowestScoreBest": false, "quantity": 1,
		"isIgnoredInStats": false, "remoteId": null, "createdAt": "2026-03-01T20:00:00Z", "updatedAt": "2026-03-01T20:00:00Z",
		"expansionIds": [], "photoIds": [%q],
		"players": [{"playerId": "$ID", "name": "Ada", "score": "1", "isWinner": true, "color": "", "team": null, "role": "", "isStartPlayer": true}]
	}`, note, photoID)
}

func buildChange(recordType api.RecordType, recordID, template string) api.SyncChange {
	return api.SyncChange{ChangeID: uuid.New(), Type: recordType, ID: recordID, Data: []byte(strings.ReplaceAll(template, "$ID", recordID))}
}

func buildPlayChange(playID, note, photoID string) api.SyncChange {
	return buildChange(api.RecordTypePlay, playID, buildPlayTemplate(note, photoID))
}

// buildNewRecordChange returns a valid change that adds a record of recordType.
func buildNewRecordChange(recordType api.RecordType) api.SyncChange {
	recordID := uuid.NewString()
	if recordType == api.RecordTypeGame {
		recordID = "custom-" + recordID
	}
	return buildChange(recordType, recordID, recordTemplates[recordType])
}
