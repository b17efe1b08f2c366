package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"quibble/backend/api"
	"quibble/backend/internal/optional"
	"quibble/backend/internal/room"
)

// joinScreenURL takes a room code. Messengers make only web links tappable, so invitations redirect to it.
const joinScreenURL = "quibble://room/join?code="

func (h *handlers) CreateRoom(c *gin.Context) {
	body, ok := bindJSON[api.CreateRoomRequest](c)
	if !ok {
		return
	}
	created, err := h.Rooms.CreateRoom(c.Request.Context(), getRoomCaller(c), room.Setup{
		StartingLife: body.StartingLife,
		GameID:       optional.GetValue(body.GameID),
		GameName:     optional.GetValue(body.GameName),
		HostSeat:     optional.GetValue(body.HostSeat),
		Elapsed:      time.Duration(optional.GetValue(body.ElapsedSeconds)) * time.Second,
		Players:      mapSlice(body.Players, fromAPINewLifePlayer),
	})
	writeRoom(c, created, err)
}

func (h *handlers) JoinRoom(c *gin.Context) {
	body, ok := bindJSON[api.JoinRoomRequest](c)
	if !ok {
		return
	}
	joined, err := h.Rooms.JoinRoom(c.Request.Context(), getRoomCaller(c), body.RoomCode, body.Seat)
	writeRoom(c, joined, err)
}

func (h *handlers) GetRoom(c *gin.Context, code string) {
	current, err := h.Rooms.GetRoom(c.Request.Context(), getRoomCaller(c), code)
	writeRoom(c, current, err)
}

func (h *handlers) ListRoomSeats(c *gin.Context, code string) {
	players, err := h.Rooms.ListAvailableSeats(c.Request.Context(), getRoomCaller(c), code)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.RoomSeatList{Items: mapSlice(players, toAPIRoomSeat)})
}

func (h *handlers) WatchRoom(c *gin.Context, code string) {
	heartbeats := time.Tick(room.HeartbeatInterval)
	err := h.Rooms.WatchRoom(c.Request.Context(), getRoomCaller(c), code, heartbeats, func(current room.Room) error {
		if !c.Writer.Written() {
			startEventStream(c)
		}
		return sendEvent(c, "room", toAPILifeSession(current))
	})
	if err != nil && !errors.Is(err, context.Canceled) {
		AbortWithError(c, err)
	}
}

func (h *handlers) SetPlayerLife(c *gin.Context, code string, playerID uuid.UUID) {
	body, ok := bindJSON[api.SetLifeRequest](c)
	if !ok {
		return
	}
	changed, err := h.Rooms.SetLife(c.Request.Context(), getRoomCaller(c), code, playerID, room.LifeUpdate{
		Life:         body.Life,
		WriterID:     optional.GetValue(body.WriterID),
		Sequence:     optional.GetValue(body.Sequence),
		RestartCount: body.RestartCount,
	})
	writeRoom(c, changed, err)
}

func (h *handlers) ReleaseRoomSeat(c *gin.Context, code string, playerID uuid.UUID) {
	changed, err := h.Rooms.ReleaseSeat(c.Request.Context(), getRoomCaller(c), code, playerID)
	writeRoom(c, changed, err)
}

func (h *handlers) RestartRoom(c *gin.Context, code string) {
	restarted, err := h.Rooms.RestartGame(c.Request.Context(), getRoomCaller(c), code)
	writeRoom(c, restarted, err)
}

func (h *handlers) EndRoom(c *gin.Context, code string) {
	ended, err := h.Rooms.EndGame(c.Request.Context(), getRoomCaller(c), code)
	writeRoom(c, ended, err)
}

func (h *handlers) OpenRoomInvitation(c *gin.Context, code string) {
	c.Redirect(http.StatusFound, joinScreenURL+code)
}

func getRoomCaller(c *gin.Context) room.Caller {
	return room.Caller{User: GetCaller(c), Network: getClientNetwork(c)}
}

func writeRoom(c *gin.Context, current room.Room, err error) {
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAPILifeSession(current))
}

func fromAPINewLifePlayer(player api.NewLifePlayer) room.PlayerSetup {
	return room.PlayerSetup{
		Name:    player.Name,
		Color:   optional.GetValue(player.Color),
		Pattern: string(optional.GetValue(player.Pattern)),
		Life:    player.Life,
	}
}

func toAPILifeSession(current room.Room) api.LifeSession {
	return api.LifeSession{
		ID:           current.ID,
		HostUserID:   current.HostUserID,
		RoomCode:     current.Code,
		StartingLife: current.StartingLife,
		GameID:       optional.OmitZero(current.GameID),
		GameName:     optional.OmitZero(current.GameName),
		Status:       api.LifeSessionStatus(current.Status),
		Version:      current.Version,
		RestartCount: current.RestartCount,
		StartedAt:    current.StartedAt.UTC(),
		UpdatedAt:    current.ChangedAt.UTC(),
		CreatedAt:    current.CreatedAt.UTC(),
		Players:      mapSlice(current.Players, toAPILifePlayer),
	}
}

func toAPILifePlayer(player room.Player) api.LifePlayer {
	return api.LifePlayer{
		ID:           player.ID,
		SessionID:    player.RoomID,
		DeviceUserID: player.DeviceUserID,
		Name:         player.Name,
		Color:        player.Color,
		Pattern:      api.SeatPattern(player.Pattern),
		Life:         player.Life,
		Seat:         player.Seat,
	}
}

// toAPIRoomSeat converts a seat that is free or the caller's own.
func toAPIRoomSeat(player room.Player) api.RoomSeat {
	return api.RoomSeat{
		Seat:    player.Seat,
		Name:    player.Name,
		Color:   player.Color,
		Pattern: api.SeatPattern(player.Pattern),
		IsOwn:   player.DeviceUserID != nil,
	}
}
