package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
)

var fourPlayerRoom = api.CreateRoomRequest{
	StartingLife: 20,
	Players:      []api.NewLifePlayer{{Name: "Ada"}, {Name: "Ben"}, {Name: "Cleo"}, {Name: "Dev"}},
}

func newRoomClient(tb testing.TB, server *apitest.Server) *apitest.Client {
	tb.Helper()
	return server.NewSignedInClient(tb, uuid.NewString()+"@example.com")
}

func decodeRoom(response apitest.Response) api.LifeSession {
	return apitest.DecodeJSON[api.LifeSession](response, http.StatusOK)
}

func joinRoom(guest *apitest.Client, roomCode string) api.LifeSession {
	return decodeRoom(guest.Post("/rooms/join", api.JoinRoomRequest{RoomCode: roomCode}))
}

func patchLife(client *apitest.Client, room api.LifeSession, seat, life int) apitest.Response {
	path := fmt.Sprintf("/rooms/%s/players/%s", room.RoomCode, room.Players[seat].ID)
	return client.SendJSON(http.MethodPatch, path, map[string]int{"life": life})
}

// startServerPair returns two servers that share their stores.
func startServerPair(tb testing.TB) [2]*apitest.Server {
	tb.Helper()
	first := apitest.StartServer(tb)
	shareStores := func(deps *app.Dependencies) { deps.Stores = first.Stores }
	return [2]*apitest.Server{first, apitest.StartServer(tb, shareStores)}
}

// openRoom returns a room that host created on the first of servers, and a guest of the second who has not joined.
func openRoom(t *testing.T, servers [2]*apitest.Server, request api.CreateRoomRequest) (host, guest *apitest.Client, room api.LifeSession) {
	t.Helper()
	host, guest = newRoomClient(t, servers[0]), newRoomClient(t, servers[1])
	return host, guest, decodeRoom(host.Post("/rooms", request))
}

func TestCreateRoom(t *testing.T) {
	t.Parallel()
	servers := startServerPair(t)

	t.Run("a new room has an unambiguous code and default players", func(t *testing.T) {
		host, _, room := openRoom(t, servers, fourPlayerRoom)

		assert.Regexp(t, "^[^01258BILOSZa-z]{6}$", room.RoomCode)
		assert.Equal(t, api.LifePlayer{
			ID: room.Players[0].ID, SessionID: room.ID, DeviceUserID: &host.User.ID, Name: "Ada", Color: "#F28B7D", Pattern: "dots", Life: 20,
		}, room.Players[0])
	})

	t.Run("a room opened mid-game keeps the game, life and time", func(t *testing.T) {
		_, _, room := openRoom(t, servers, api.CreateRoomRequest{
			StartingLife: 20, GameID: new("171"), ElapsedSeconds: new(600), Players: []api.NewLifePlayer{{Name: "Ada", Life: new(0)}},
		})

		assert.Equal(t, new("171"), room.GameID)
		assert.Zero(t, room.Players[0].Life)
		assert.Equal(t, 10*time.Minute, room.CreatedAt.Sub(room.StartedAt))
	})

	t.Run("an invalid setup is refused", func(t *testing.T) {
		host := newRoomClient(t, servers[0])
		players := fourPlayerRoom.Players

		for _, request := range []api.CreateRoomRequest{
			{StartingLife: 0, Players: players},
			{StartingLife: 20, Players: slices.Repeat(players[:3], 3)},
			{StartingLife: 20, Players: players, HostSeat: new(4)},
			{StartingLife: 20, Players: []api.NewLifePlayer{{Name: " "}}},
			{StartingLife: 20, Players: []api.NewLifePlayer{{Name: "A\x00"}}},
		} {
			host.Post("/rooms", request).RequireStatus(http.StatusBadRequest)
		}
	})
}

func TestJoinRoom(t *testing.T) {
	t.Parallel()
	servers := startServerPair(t)

	t.Run("a guest sees only the free seats before joining", func(t *testing.T) {
		_, guest, room := openRoom(t, servers, fourPlayerRoom)

		seats := apitest.DecodeJSON[api.RoomSeatList](guest.Get("/rooms/"+room.RoomCode+"/seats"), http.StatusOK).Items

		require.Len(t, seats, 3)
		assert.Equal(t, "Ben", seats[0].Name)
	})

	t.Run("a guest joins with a lower-case code", func(t *testing.T) {
		_, guest, room := openRoom(t, servers, fourPlayerRoom)

		joined := joinRoom(guest, strings.ToLower(room.RoomCode))

		assert.Equal(t, &guest.User.ID, joined.Players[1].DeviceUserID)
	})

	t.Run("an anonymous user must sign in", func(t *testing.T) {
		client := servers[0].NewUserClient(t)

		client.Post("/rooms", fourPlayerRoom).RequireError(http.StatusForbidden, "signInRequired")
		client.Post("/rooms/join", api.JoinRoomRequest{RoomCode: "CDF346"}).RequireError(http.StatusForbidden, "signInRequired")
	})

	t.Run("an invitation redirects to the app", func(t *testing.T) {
		response := servers[0].NewClient(t).Get("/join/CDF346")

		assert.Equal(t, "quibble://room/join?code=CDF346", response.Header.Get("Location"))
	})
}

func TestRoomReadsAndWrites(t *testing.T) {
	t.Parallel()
	servers := startServerPair(t)

	t.Run("a change on one server reaches a stream on the other", func(t *testing.T) {
		host, guest, room := openRoom(t, servers, fourPlayerRoom)
		stream := host.OpenStream(http.MethodGet, "/rooms/"+room.RoomCode+"/events", nil)
		stream.ReadEvent()
		joinRoom(guest, room.RoomCode)
		stream.ReadEvent()

		patchLife(guest, room, 1, 17).RequireStatus(http.StatusOK)

		event, _ := stream.ReadEvent()
		assert.Equal(t, 17, apitest.DecodeEvent[api.LifeSession](event).Players[1].Life)
	})

	t.Run("a guest cannot change another panel", func(t *testing.T) {
		_, guest, room := openRoom(t, servers, fourPlayerRoom)
		joinRoom(guest, room.RoomCode)

		patchLife(guest, room, 0, 17).RequireError(http.StatusForbidden, "forbidden")
	})

	t.Run("life ranges from -999 to 9999", func(t *testing.T) {
		host, _, room := openRoom(t, servers, fourPlayerRoom)

		for life, expectedStatus := range map[int]int{
			-1000: http.StatusBadRequest, -999: http.StatusOK, 9999: http.StatusOK, 10_000: http.StatusBadRequest,
		} {
			patchLife(host, room, 0, life).RequireStatus(expectedStatus)
		}
	})

	t.Run("only members read a room", func(t *testing.T) {
		_, outsider, room := openRoom(t, servers, fourPlayerRoom)

		outsider.Get("/rooms/"+room.RoomCode).RequireError(http.StatusForbidden, "notRoomMember")
		outsider.Get("/rooms/"+room.RoomCode+"/events").RequireError(http.StatusForbidden, "notRoomMember")
	})
}
