openapi: 3.0.3
info:
  title: Quibble API
  version: 1.0.0
  description: |
    Lists are `{items, nextCursor?}`. Errors are `{code, message}`: clients word their own text from
    `code`, and `message` is for developers. Each server-sent event carries JSON.

    A request may have a body of 64 KiB and take 30 seconds, unless its operation sets
    `x-max-body-bytes` or `x-timeout-seconds`. Text must be UTF-8 without U+0000.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report whether PostgreSQL and Redis are reachable
      security: []
      responses:
        '200': { description: The server is ready }
        default: { $ref: '#/components/responses/Error' }

  # Accounts
  /auth/device:
    post:
      operationId: createDeviceSession
      tags: [account]
      summary: Create an anonymous user
      security: []
      parameters:
        - name: carriedQuestionCount
          in: query
          description: This week's count of the account that the device has signed out of
          schema: { type: integer, minimum: 0, maximum: 1000000000 }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/methods:
    get:
      operationId: getSignInMethods
      tags: [account]
      summary: Report which ways of signing in this server offers
      security: []
      responses:
        '200':
          description: The methods
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInMethods' }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: sendSignInCode
      tags: [account]
      summary: Mail a six-digit sign-in code
      description: Fails with `invalidEmail`, `mailFailed` or `emailSignInUnavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The mail is sent }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: signInWithCode
      tags: [account]
      summary: Sign in with a mailed code
      description: |
        Creates the account if necessary. When the request carries the bearer token of an anonymous
        user, that user is merged into the account. Fails with `wrongSignInCode` or `signInCodeExpired`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [account]
      summary: Sign in with an Apple identity token
      description: |
        Creates and merges users as `POST /auth/verify` does.
        Fails with `invalidAppleToken` or `appleSignInUnavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleCredential' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: revokeSession
      tags: [account]
      summary: Revoke the request's bearer token
      responses:
        '204': { description: The token is revoked }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      summary: Get the caller
      responses:
        '200':
          description: The caller
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      tags: [account]
      summary: Change the caller's language or app icon
      description: Fails with `proRequired` when a free user chooses an alternate icon.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserChanges' }
      responses:
        '200':
          description: The caller
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      tags: [account]
      summary: Delete the caller with every record and file
      responses:
        '204': { description: The user is deleted }
        default: { $ref: '#/components/responses/Error' }

  # Subscription
  /pro/offer:
    get:
      operationId: getProOffer
      tags: [billing]
      summary: Get the prices of Pro and the features in early access
      security: []
      responses:
        '200':
          description: The offer
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProOffer' }
        default: { $ref: '#/components/responses/Error' }
  /pro/checkout:
    post:
      operationId: createCheckout
      tags: [billing]
      summary: Get the address at which the caller can pay for a plan
      description: Changes no entitlement. Fails with `signInRequired` or `notOnSale`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckoutRequest' }
      responses:
        '200':
          description: The operator's checkout page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /shop/entitlements:
    post:
      operationId: applyEntitlementEvent
      tags: [billing]
      summary: Set a user's entitlement, from the operator's shop
      description: |
        A repeated `eventId` changes nothing, nor does an event older than the user's latest one.
        Fails with `conflict` when `eventId` was used with other content.
      security:
        - shopSecret: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntitlementEvent' }
      responses:
        '204': { description: The event is recorded }
        default: { $ref: '#/components/responses/Error' }
  /ads:
    get:
      operationId: listAds
      tags: [billing]
      summary: List the operator's current ads
      parameters:
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The ads for `language`, or none for a Pro user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdList' }
        default: { $ref: '#/components/responses/Error' }

  # Catalogue
  /games:
    get:
      operationId: searchGames
      tags: [catalog]
      summary: Search the catalogue
      description: Without `q`, lists games that have a public rulebook, then popular games.
      security: []
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 50, default: 25 },
          }
      responses:
        '200':
          description: Matching games, best first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GameList' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}:
    get:
      operationId: getGame
      tags: [catalog]
      summary: Get a game
      security: []
      parameters:
        - $ref: '#/components/parameters/GameId'
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The game, described in `language` where a translation exists
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Game' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/art:
    get:
      operationId: getGameArt
      tags: [catalog]
      summary: Get a game's box art
      security: []
      parameters:
        - $ref: '#/components/parameters/GameId'
        - {
            name: size,
            in: query,
            required: true,
            schema: { type: string, enum: [thumbnail, header] },
          }
      responses:
        '200': { $ref: '#/components/responses/JpegImage' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/photos:
    get:
      operationId: listGamePhotos
      tags: [catalog]
      summary: List a game's community photos
      security: []
      parameters:
        - $ref: '#/components/parameters/GameId'
      responses:
        '200':
          description: The photos, most popular first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GamePhotoList' }
        default: { $ref: '#/components/responses/Error' }
  /ranking:
    get:
      operationId: getRanking
      tags: [catalog]
      summary: Get the latest daily popularity ranking
      security: []
      responses:
        '200':
          description: The ranking
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ranking' }
        default: { $ref: '#/components/responses/Error' }

  # Rulebooks
  /games/{gameId}/rulebooks:
    parameters:
      - $ref: '#/components/parameters/GameId'
    get:
      operationId: listRulebooks
      tags: [rulebook]
      summary: List a game's public rulebooks and the caller's own
      responses:
        '200':
          description: The rulebooks, oldest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RulebookList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: uploadRulebook
      tags: [rulebook]
      summary: Add a PDF of up to 100 MB and 1,000 pages that only the caller can see
      x-max-body-bytes: 106000000
      x-timeout-seconds: 900
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                title: { $ref: '#/components/schemas/RulebookTitle' }
      responses:
        '202': { $ref: '#/components/responses/Rulebook' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/rulebook-links:
    post:
      operationId: addRulebookLink
      tags: [rulebook]
      summary: Download a PDF as a rulebook that only the caller can see
      parameters:
        - $ref: '#/components/parameters/GameId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RulebookLinkRequest' }
      responses:
        '202': { $ref: '#/components/responses/Rulebook' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/rulebook-search:
    post:
      operationId: startRulebookSearch
      tags: [rulebook]
      summary: Look for the game's rulebook, unless it has one or a recent search found none
      description: '`GET /games/{gameId}/rulebooks` reports the progress in `searchStatus`.'
      parameters:
        - $ref: '#/components/parameters/GameId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RulebookSearchRequest' }
      responses:
        '202':
          description: The game's rulebooks and the state of the search
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RulebookList' }
        default: { $ref: '#/components/responses/Error' }
  /rulebooks/{rulebookId}:
    parameters:
      - $ref: '#/components/parameters/RulebookId'
    patch:
      operationId: updateRulebook
      tags: [rulebook]
      summary: Rename one of the caller's rulebooks, or move it to another game
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RulebookUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Rulebook' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRulebook
      tags: [rulebook]
      summary: Remove one of the caller's rulebooks
      responses:
        '204': { description: The rulebook is removed }
        default: { $ref: '#/components/responses/Error' }
  /rulebooks/{rulebookId}/pages/{page}:
    get:
      operationId: getRulebookPage
      tags: [rulebook]
      summary: Get the image of a page
      parameters:
        - $ref: '#/components/parameters/RulebookId'
        - {
            name: page,
            in: path,
            required: true,
            schema: { type: integer, minimum: 1, maximum: 1000 },
          }
      responses:
        '200': { $ref: '#/components/responses/JpegImage' }
        default: { $ref: '#/components/responses/Error' }
  /rulebooks/{rulebookId}/reports:
    post:
      operationId: reportRulebook
      tags: [rulebook]
      summary: Report a found rulebook to the operator
      parameters:
        - $ref: '#/components/parameters/RulebookId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RulebookReport' }
      responses:
        '204': { description: The report is stored }
        default: { $ref: '#/components/responses/Error' }

  # Questions
  /ask:
    post:
      operationId: askQuestion
      tags: [question]
      summary: Stream the answer to a rules question
      x-timeout-seconds: 120
      description: |
        An answer is `token` (TokenEvent, repeated), `sources` (SourceList), an optional `flag`
        (FlagEvent) and `done` (DoneEvent). Without a matching rule it is `notFound` (NotFoundEvent)
        and `done`. A failure after the first event ends in `done` with the status `failed`.
        The reply is 402 `quotaExhausted` or 409 `noRulebook` when no stream starts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AskRequest' }
      responses:
        '200': { $ref: '#/components/responses/EventStream' }
        default: { $ref: '#/components/responses/Error' }
  /questions/{questionId}/alternatives:
    get:
      operationId: listAlternativePassages
      tags: [question]
      summary: List the next best passages for an answered question, without using the quota
      parameters:
        - { name: questionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The passages, best first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SourceList' }
        default: { $ref: '#/components/responses/Error' }

  # Rooms
  /rooms:
    post:
      operationId: createRoom
      tags: [room]
      summary: Open a room
      description: |
        Every operation under /rooms replies 403 `signInRequired` to an anonymous user. One that takes
        a code may reply 404 `roomNotFound`, 404 `roomExpired` or 403 `notRoomMember`, and a change to
        an ended game gets 409 `roomEnded`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateRoomRequest' }
      responses:
        '200': { $ref: '#/components/responses/LifeSession' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/join:
    post:
      operationId: joinRoom
      tags: [room]
      summary: Take a seat, or move to another
      description: |
        The reply is 409 `roomFull` or 409 `seatTaken` when the seat is not available.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinRoomRequest' }
      responses:
        '200': { $ref: '#/components/responses/LifeSession' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomCode}:
    get:
      operationId: getRoom
      tags: [room]
      summary: Get a room of which the caller is a member
      parameters:
        - $ref: '#/components/parameters/RoomCode'
      responses:
        '200': { $ref: '#/components/responses/LifeSession' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomCode}/seats:
    get:
      operationId: listRoomSeats
      tags: [room]
      summary: List the free seats and the caller's own, before joining
      parameters:
        - $ref: '#/components/parameters/RoomCode'
      responses:
        '200':
          description: At least one seat. Without any, the reply is 409 `roomFull`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomSeatList' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomCode}/events:
    get:
      operationId: watchRoom
      tags: [room]
      summary: Stream the changes of a room
      x-timeout-seconds: 600
      description: |
        Each event is `room` (LifeSession): one at once, one for each change, and one every 15 seconds.
        The stream ends with the game, with the caller's membership, and whenever the server cannot
        deliver changes. A client polls the room until it has a stream again.
      parameters:
        - $ref: '#/components/parameters/RoomCode'
      responses:
        '200': { $ref: '#/components/responses/EventStream' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomCode}/players/{playerId}:
    patch:
      operationId: setPlayerLife
      tags: [room]
      summary: Set the life of the caller's seat or, as the host, of a free seat
      parameters:
        - $ref: '#/components/parameters/RoomCode'
        - $ref: '#/components/parameters/LifePlayerId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetLifeRequest' }
      responses:
        '200': { $ref: '#/components/responses/LifeSession' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomCode}/players/{playerId}/release:
    post:
      operationId: releaseRoomSeat
      tags: [room]
      summary: Free the caller's seat or, as the host, any seat
      parameters:
        - $ref: '#/components/parameters/RoomCode'
        - $ref: '#/components/parameters/LifePlayerId'
      responses:
        '200': { $ref: '#/components/responses/LifeSession' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomCode}/restart:
    post:
      operationId: restartRoom
      tags: [room]
      summary: Give every player the starting life, as the host
      parameters:
        - $ref: '#/components/parameters/RoomCode'
      responses:
        '200': { $ref: '#/components/responses/LifeSession' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomCode}/end:
    post:
      operationId: endRoom
      tags: [room]
      summary: End the game, as the host
      parameters:
        - $ref: '#/components/parameters/RoomCode'
      responses:
        '200': { $ref: '#/components/responses/LifeSession' }
        default: { $ref: '#/components/responses/Error' }
  /join/{roomCode}:
    get:
      operationId: openRoomInvitation
      tags: [room]
      summary: Open the app's Join room screen from a shared link or a QR code
      security: []
      parameters:
        - $ref: '#/components/parameters/RoomCode'
      responses:
        '302': { description: 'A redirect to the app, whether or not the room exists' }
        default: { $ref: '#/components/responses/Error' }

  # Sync
  /sync:
    post:
      operationId: syncRecords
      tags: [sync]
      summary: Apply a device's changes and list the records that changed after its cursor
      description: |
        Fails with `signInRequired` for an anonymous user, `accountMismatch` when `userId` is not the
        caller, and `cursorExpired` after a database restore. A failed request applies no change.
        It also schedules the sync of a linked community account.
      x-max-body-bytes: 4194304
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: A result for each change, in order, and a page of records
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncReply' }
        default: { $ref: '#/components/responses/Error' }
  /plays/{playId}/photos/{order}:
    put:
      operationId: uploadPlayPhoto
      tags: [sync]
      summary: Store a JPEG of at most 4096 pixels a side
      description: Fails with `photoMismatch` unless the synced play has `photoId` at `order`.
      x-max-body-bytes: 8388608
      x-timeout-seconds: 300
      parameters:
        - {
            name: playId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/RecordUuid' },
          }
        - {
            name: order,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 3 },
          }
        - {
            name: photoId,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/RecordUuid' },
          }
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The photo is stored. Its record follows in the next sync }
        default: { $ref: '#/components/responses/Error' }
  /photos/{photoId}:
    get:
      operationId: getPlayPhoto
      tags: [sync]
      summary: Get one of the caller's photos
      x-timeout-seconds: 300
      parameters:
        - {
            name: photoId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/RecordUuid' },
          }
      responses:
        '200': { $ref: '#/components/responses/JpegImage' }
        default: { $ref: '#/components/responses/Error' }
  /questions/{questionId}:
    delete:
      operationId: eraseQuestion
      tags: [sync]
      summary: Erase the text, answer and sources of a question
      description: For anonymous users. A synced deletion has the same effect.
      parameters:
        - { name: questionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The caller has no text under this id }
        default: { $ref: '#/components/responses/Error' }

  # Community account
  /community:
    get:
      operationId: getCommunityState
      tags: [community]
      summary: Get the caller's link to BoardGameGeek
      responses:
        '200': { $ref: '#/components/responses/CommunityState' }
        default: { $ref: '#/components/responses/Error' }
  /community/account:
    put:
      operationId: linkCommunityAccount
      tags: [community]
      summary: Link a BoardGameGeek member, or replace the credentials of the linked one
      description: |
        Fails with `signInRequired`, `communityUnavailable`, `communityUnreachable`, `unknownUsername`,
        `authFailed` for a wrong password, and `alreadyLinked` while another member is linked.
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommunityLinkRequest' }
      responses:
        '200': { $ref: '#/components/responses/CommunityState' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unlinkCommunityAccount
      tags: [community]
      summary: Erase the link and its credentials. Records stay on both sides
      responses:
        '200': { $ref: '#/components/responses/CommunityState' }
        default: { $ref: '#/components/responses/Error' }
  /community/sync:
    post:
      operationId: startCommunitySync
      tags: [community]
      summary: Start a sync at once, and try rejected records again
      description: Fails with `notLinked`.
      responses:
        '200': { $ref: '#/components/responses/CommunityState' }
        default: { $ref: '#/components/responses/Error' }
  /community/reviews/{reviewId}:
    put:
      operationId: decideCommunityReview
      tags: [community]
      summary: Approve or decline the changes of a review. Declining leaves both sides as they are
      description: |
        Fails with `reviewChanged` when the review is no longer current, and with `passwordRequired`
        when it concerns uploads and `credentialRef` is not that of the latest login.
      parameters:
        - {
            name: reviewId,
            in: path,
            required: true,
            schema: { type: string, pattern: '^[0-9a-f]{32}$' },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommunityDecision' }
      responses:
        '200': { $ref: '#/components/responses/CommunityState' }
        default: { $ref: '#/components/responses/Error' }

  # Music
  /games/{gameId}/soundtrack:
    post:
      operationId: requestSoundtrack
      tags: [music]
      summary: Get a game's soundtrack in one mood, and start rendering it if it is not stored
      description: |
        Repeat the request until `status` is `ready`; the ambience can be played at once.
        Fails with 403 `proRequired` when a free user requests a mood other than `original`,
        and with 429 when the caller has requested too many new tracks.
      parameters:
        - $ref: '#/components/parameters/GameId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SoundtrackRequest' }
      responses:
        '200':
          description: The soundtrack
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Soundtrack' }
        default: { $ref: '#/components/responses/Error' }
  /music/tracks/{trackId}/audio.flac:
    get:
      operationId: getTrackAudio
      tags: [music]
      summary: Get the audio at a soundtrack's `trackUrl`
      description: After 403 `invalidSignature` or 404, request the soundtrack again.
      security: []
      x-timeout-seconds: 600
      parameters:
        - {
            name: trackId,
            in: path,
            required: true,
            schema: { type: string, pattern: '^[0-9a-f]{32}$' },
          }
        - { name: expires, in: query, required: true, schema: { type: integer, format: int64 } }
        - { name: signature, in: query, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        '200': { $ref: '#/components/responses/Audio' }
        '206': { $ref: '#/components/responses/Audio' }
        default: { $ref: '#/components/responses/Error' }
  /music/ambiences/{name}/audio.flac:
    get:
      operationId: getAmbienceAudio
      tags: [music]
      summary: Get the audio at an ambience's `url`
      security: []
      x-timeout-seconds: 120
      parameters:
        - {
            name: name,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/AmbienceName' },
          }
        - {
            name: version,
            in: query,
            description: Distinguishes cached copies,
            schema: { type: integer },
          }
      responses:
        '200': { $ref: '#/components/responses/Audio' }
        '206': { $ref: '#/components/responses/Audio' }
        default: { $ref: '#/components/responses/Error' }

  # Subscription

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
    shopSecret: { type: http, scheme: bearer, description: The server's SHOP_SECRET }

  parameters:
    GameId:
      { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/GameId' } }
    RulebookId:
      { name: rulebookId, in: path, required: true, schema: { type: string, format: uuid } }
    RoomCode:
      {
        name: roomCode,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/RoomCode' },
      }
    LifePlayerId:
      { name: playerId, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    CommunityState:
      description: The state after the request
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Community' }
    Audio:
      description: A seamless loop, or the requested range of it
      content:
        audio/flac:
          schema: { type: string, format: binary }
    Error:
      description: The request failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    EventStream:
      description: Server-sent events
      content:
        text/event-stream:
          schema: { type: string }
    JpegImage:
      description: The image
      content:
        image/jpeg:
          schema: { type: string, format: binary }
    LifeSession:
      description: The room
      content:
        application/json:
          schema: { $ref: '#/components/schemas/LifeSession' }
    Session:
      description: The session token and its user
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    Rulebook:
      description: The rulebook
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Rulebook' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            One of `invalidRequest`, `unauthenticated`, `forbidden`, `notFound`, `conflict`,
            `requestTooLarge`, `rateLimited`, `unavailable` and `internal`, or a code that the
            operation describes.
        message: { type: string }
    Language:
      type: string
      description: A BCP 47 language tag, such as `en` or `de-AT`
      pattern: '^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,4}$'

    # Accounts
    User:
      type: object
      required:
        [
          id,
          isAnonymous,
          isPro,
          weeklyQuota,
          questionsUsedThisWeek,
          weekStart,
          language,
          iconChoice,
        ]
      properties:
        id: { type: string, format: uuid }
        isAnonymous: { type: boolean }
        email: { type: string }
        isPro: { type: boolean }
        proExpiresAt: { type: string, format: date-time }
        weeklyQuota: { type: integer }
        questionsUsedThisWeek: { type: integer }
        weekStart: { type: string, format: date, description: The Monday of the current UTC week }
        language: { type: string }
        iconChoice: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    UserChanges:
      type: object
      additionalProperties: false
      properties:
        language: { $ref: '#/components/schemas/Language' }
        iconChoice: { $ref: '#/components/schemas/IconChoice' }
    IconChoice: { type: string, enum: [default, ember, meadow, parchment, gold] }
    SignInMethods:
      type: object
      required: [email, apple]
      properties:
        email: { type: boolean }
        apple: { type: boolean }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        language: { $ref: '#/components/schemas/Language' }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    AppleCredential:
      type: object
      required: [identityToken, nonce]
      properties:
        identityToken: { type: string, maxLength: 8192 }
        nonce:
          type: string
          description: The random value whose hexadecimal SHA-256 is the token's `nonce` claim
          minLength: 16
          maxLength: 128

    # Subscription
    PlanId: { type: string, enum: [monthly, yearly] }
    Plan:
      type: object
      required: [id, price, currency]
      properties:
        id: { $ref: '#/components/schemas/PlanId' }
        price: { type: number, format: double, description: For display only }
        currency: { type: string, pattern: '^[A-Z]{3}$' }
    ProOffer:
      type: object
      required: [plans, earlyAccessFeatures]
      properties:
        plans:
          type: array
          description: Empty when Pro is not on sale
          items: { $ref: '#/components/schemas/Plan' }
        earlyAccessFeatures:
          type: array
          description: The features that only Pro users have so far, such as `teamSplit`
          items: { type: string }
    CheckoutRequest:
      type: object
      required: [plan]
      properties:
        plan: { $ref: '#/components/schemas/PlanId' }
    Checkout:
      type: object
      required: [url]
      properties:
        url: { type: string }
    EntitlementEvent:
      type: object
      additionalProperties: false
      required: [eventId, occurredAt, userId, isPro]
      properties:
        eventId: { type: string, minLength: 1, maxLength: 200 }
        occurredAt: { type: string, format: date-time }
        userId:
          { type: string, format: uuid, description: The `sub` claim of the checkout reference }
        isPro: { type: boolean }
        expiresAt: { type: string, format: date-time, description: Omitted for Pro without an end }
    Ad:
      type: object
      required: [id, title, text, url]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        text: { type: string }
        url: { type: string }
    AdList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ad' } }

    # Catalogue
    GameId:
      type: string
      description: A catalogue id, or `custom-` and a UUID for a game that a player added by name
      pattern: '^[A-Za-z0-9-]{1,64}$'
    Game:
      type: object
      required:
        [id, name, imageUrl, thumbnailUrl, themeColor, description, descriptionLang, isExpansion]
      properties:
        id: { $ref: '#/components/schemas/GameId' }
        name: { type: string }
        year: { type: integer }
        imageUrl: { type: string, description: A path on this server. Empty without box art }
        thumbnailUrl: { type: string, description: A path on this server. Empty without box art }
        themeColor: { type: string, description: '`#RRGGBB`. Empty without box art' }
        complexity: { type: number, format: double, minimum: 1, maximum: 5 }
        rating: { type: number, format: double, minimum: 0, maximum: 10 }
        description: { type: string, description: Empty in lists }
        descriptionLang: { type: string }
        soundtrackId: { type: string }
        minPlayers: { type: integer }
        maxPlayers: { type: integer }
        playingTimeMin: { type: integer }
        minAge: { type: integer }
        isExpansion: { type: boolean }
        isRefreshing:
          type: boolean
          description: Details are being fetched, so a later request may return more
    GameList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Game' } }
        isRefreshing:
          type: boolean
          description: BoardGameGeek is being searched, so a later request may return more
    GamePhoto:
      type: object
      required: [id, thumbnailUrl, imageUrl, caption, pageUrl]
      properties:
        id: { type: string }
        thumbnailUrl: { type: string, description: An absolute URL or a path on this server }
        imageUrl: { type: string, description: An absolute URL or a path on this server }
        caption: { type: string }
        pageUrl: { type: string }
    GamePhotoList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GamePhoto' } }
        isRefreshing:
          type: boolean
          description: The photos are being fetched, so a later request may return more
    RankingEntry:
      type: object
      required: [rank, game]
      properties:
        rank: { type: integer }
        movement:
          type: integer
          description: Ranks gained since the previous snapshot. Absent for a new entry
        game: { $ref: '#/components/schemas/Game' }
    Ranking:
      type: object
      required: [date, source, items]
      properties:
        date: { type: string, format: date }
        source: { type: string, enum: [boardGameGeek, serverActivity] }
        items: { type: array, items: { $ref: '#/components/schemas/RankingEntry' } }

    # Rulebooks
    RulebookTitle: { type: string, minLength: 1, maxLength: 120 }
    RulebookFailure:
      type: string
      description: Also the error `code` when an upload is refused at once
      enum:
        - fileTooLarge
        - tooManyPages
        - notPdf
        - passwordProtected
        - truncated
        - noText
        - timedOut
        - downloadFailed
        - unreadable
    Rulebook:
      type: object
      required: [id, gameId, title, status, origin, lang, pageCount, processedPageCount]
      properties:
        id: { type: string, format: uuid }
        gameId: { $ref: '#/components/schemas/GameId' }
        title: { type: string }
        status: { type: string, enum: [processing, ready, failed] }
        failure: { $ref: '#/components/schemas/RulebookFailure' }
        origin: { type: string, enum: [library, found, player] }
        sourceUrl: { type: string }
        lang: { type: string, description: An ISO 639-1 code. Empty until the text is read }
        pageCount: { type: integer }
        processedPageCount: { type: integer }
    RulebookList:
      type: object
      required: [items, searchStatus, suggestedQuestions]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Rulebook' } }
        searchStatus: { type: string, enum: [idle, searching, found, exhausted] }
        suggestedQuestions:
          type: array
          description: The common topics that these rulebooks answer
          items: { $ref: '#/components/schemas/QuestionTopic' }
    RulebookUpdate:
      type: object
      properties:
        title: { $ref: '#/components/schemas/RulebookTitle' }
        gameId: { $ref: '#/components/schemas/GameId' }
    RulebookLinkRequest:
      type: object
      required: [url]
      properties:
        url: { type: string, maxLength: 2000, pattern: '^https?://\S+$' }
        title: { $ref: '#/components/schemas/RulebookTitle' }
    RulebookSearchRequest:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    RulebookReport:
      type: object
      required: [reason]
      properties:
        reason: { type: string, enum: [wrongGame, notRules, outdated, copyright] }

    # Questions
    QuestionTopic:
      type: string
      enum: [setup, firstPlayer, turn, scoring, gameEnd, ties]
    QuestionStatus:
      type: string
      enum: [streaming, answered, partial, notFound, conflicting, failed]
    AskRequest:
      type: object
      required: [gameId, text, language]
      properties:
        id:
          type: string
          format: uuid
          description: Repeating a request with the same `id`, `gameId` and `text` is charged once
        gameId: { $ref: '#/components/schemas/GameId' }
        text: { type: string, minLength: 1, maxLength: 500 }
        language: { $ref: '#/components/schemas/Language' }
        previousText:
          type: string
          maxLength: 500
          description: The previous question, used when `text` is a follow-up
        viaVoice: { type: boolean }
        excludedRulebookIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
    PageRect:
      type: object
      description: Fractions of the page image, from its top left corner
      required: [x, y, width, height]
      properties:
        x: { type: number }
        y: { type: number }
        width: { type: number }
        height: { type: number }
    Source:
      type: object
      required: [id, rulebookId, rulebookTitle, page, pageCount, section, excerpt, lang, rects]
      properties:
        id: { type: string, format: uuid }
        rulebookId: { type: string, format: uuid }
        rulebookTitle: { type: string }
        page: { type: integer }
        pageCount: { type: integer }
        section: { type: string }
        excerpt: { type: string }
        lang: { type: string }
        rects: { type: array, items: { $ref: '#/components/schemas/PageRect' } }
    SourceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Source' } }
    TokenEvent:
      type: object
      required: [text]
      properties:
        text: { type: string }
        isRuling:
          { type: boolean, description: The text is part of a sentence that decides the question }
        sourceIndex:
          type: integer
          description: The index in the `sources` event of the source that the text comes from
    FlagEvent:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [partial, conflicting] }
        uncoveredText: { type: string, description: The part of the question that no rule covers }
    NotFoundEvent:
      type: object
      required: [searchedPageCount]
      properties:
        searchedPageCount: { type: integer }
    DoneEvent:
      type: object
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/QuestionStatus' }
        user: { $ref: '#/components/schemas/User' }

    # Rooms
    RoomCode: { type: string, description: In any letter case, pattern: '^[A-Za-z0-9]{6}$' }
    Life: { type: integer, minimum: -999, maximum: 9999 }
    SeatIndex: { type: integer, minimum: 0, maximum: 7 }
    SeatColor: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    SeatPattern:
      { type: string, enum: [dots, stripes, grid, rings, waves, chevrons, triangles, crosses] }
    CreateRoomRequest:
      type: object
      required: [startingLife, players]
      properties:
        startingLife: { type: integer, minimum: 1, maximum: 999 }
        players:
          {
            type: array,
            minItems: 1,
            maxItems: 8,
            items: { $ref: '#/components/schemas/NewLifePlayer' },
          }
        hostSeat: { $ref: '#/components/schemas/SeatIndex' }
        gameId: { $ref: '#/components/schemas/GameId' }
        gameName: { type: string, maxLength: 500 }
        elapsedSeconds:
          { type: integer, minimum: 0, maximum: 604800, description: For a game that is under way }
    NewLifePlayer:
      type: object
      required: [name]
      properties:
        name: { type: string, maxLength: 40, pattern: '\S' }
        color: { $ref: '#/components/schemas/SeatColor' }
        pattern: { $ref: '#/components/schemas/SeatPattern' }
        life: { $ref: '#/components/schemas/Life' }
    JoinRoomRequest:
      type: object
      description: Without `seat`, a member keeps their seat and a newcomer gets the first free one.
      required: [roomCode]
      properties:
        roomCode: { $ref: '#/components/schemas/RoomCode' }
        seat: { $ref: '#/components/schemas/SeatIndex' }
    SetLifeRequest:
      type: object
      description: |
        The last write wins. A write is ignored when the seat's last one had the same `writerId` and
        at least this `sequence`, or when `restartCount` is not the room's.
      required: [life]
      properties:
        life: { $ref: '#/components/schemas/Life' }
        writerId: { type: string, format: uuid }
        sequence: { type: integer, minimum: 1, maximum: 9007199254740991 }
        restartCount: { type: integer }
    LifeSession:
      type: object
      required:
        [
          id,
          hostUserId,
          roomCode,
          startingLife,
          status,
          version,
          restartCount,
          startedAt,
          updatedAt,
          createdAt,
          players,
        ]
      properties:
        id: { type: string, format: uuid }
        hostUserId: { type: string, format: uuid }
        roomCode: { $ref: '#/components/schemas/RoomCode' }
        startingLife: { type: integer }
        gameId: { $ref: '#/components/schemas/GameId' }
        gameName: { type: string }
        status: { type: string, enum: [active, ended] }
        version: { type: integer, description: Grows with each change. Discard a lower one }
        restartCount: { type: integer }
        startedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        players:
          { type: array, description: By seat, items: { $ref: '#/components/schemas/LifePlayer' } }
    LifePlayer:
      type: object
      required: [id, sessionId, name, color, pattern, life, seat]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        deviceUserId: { type: string, format: uuid, description: Absent for a free seat }
        name: { type: string }
        color: { $ref: '#/components/schemas/SeatColor' }
        pattern: { $ref: '#/components/schemas/SeatPattern' }
        life: { $ref: '#/components/schemas/Life' }
        seat: { $ref: '#/components/schemas/SeatIndex' }
    RoomSeat:
      type: object
      required: [seat, name, color, pattern, isOwn]
      properties:
        seat: { $ref: '#/components/schemas/SeatIndex' }
        name: { type: string }
        color: { $ref: '#/components/schemas/SeatColor' }
        pattern: { $ref: '#/components/schemas/SeatPattern' }
        isOwn: { type: boolean }
    RoomSeatList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RoomSeat' } }

    # Sync
    RecordUuid:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    RecordTime: { type: string, format: date-time, pattern: 'Z$' }
    RecordType:
      type: string
      enum: [game, player, play, photo, collectionItem, wishlistItem, question]
    RecordData:
      type: object
      description: |
        The schema named after the record's type, such as PlayRecord. It is checked record by record,
        so that an invalid one blocks no other. Absent for a deleted record.
      additionalProperties: true
      x-go-type: json.RawMessage
      x-go-type-skip-optional-pointer: true
    SyncChange:
      type: object
      required: [changeId, type, id, baseVersion]
      properties:
        changeId:
          { type: string, format: uuid, description: The same in every retry of this change }
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string, description: The `gameId` for a collection or wishlist item }
        baseVersion:
          { type: integer, minimum: 0, description: The last version that the device saw }
        data: { $ref: '#/components/schemas/RecordData' }
    SyncRequest:
      type: object
      properties:
        userId: { type: string, format: uuid, description: The owner of the device's records }
        cursor: { type: string, maxLength: 100 }
        changes: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/SyncChange' } }
    SyncResult:
      type: object
      description: Has `version` or `error`, whose code is `conflict`, `invalidRecord` or `backupFull`
      properties:
        version: { type: integer }
        error: { $ref: '#/components/schemas/Error' }
    CommunityConflict:
      type: object
      description: BoardGameGeek's version of a record that changed on both sides. The next change settles it
      properties:
        data: { $ref: '#/components/schemas/RecordData' }
    SyncRecord:
      type: object
      required: [type, id, version, editVersion]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string }
        version: { type: integer }
        editVersion:
          type: integer
          description: The last version that changed more than `remoteId` or `communityConflict`
        data: { $ref: '#/components/schemas/RecordData' }
        communityConflict: { $ref: '#/components/schemas/CommunityConflict' }
    SyncReply:
      type: object
      required: [results, records, cursor, hasMore]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/SyncResult' } }
        records: { type: array, items: { $ref: '#/components/schemas/SyncRecord' } }
        cursor: { type: string }
        hasMore: { type: boolean }
    GameNames:
      type: object
      description: The name of each game that the record refers to, by id, for a device that lacks the game
      maxProperties: 101
      additionalProperties: { type: string, minLength: 1, maxLength: 500 }
    GameRecord:
      type: object
      description: A game that a player added by name
      additionalProperties: false
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/GameId' }
        name: { type: string, minLength: 1, maxLength: 500 }
    PlayerRecord:
      type: object
      additionalProperties: false
      required: [id, name, color, isMe, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/RecordUuid' }
        name: { type: string, minLength: 1, maxLength: 200 }
        color:
          {
            type: string,
            maxLength: 200,
            description: The app replaces one that is not in its palette,
          }
        isMe: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/RecordTime' }
    PlayPlayer:
      type: object
      additionalProperties: false
      required: [playerId, name, score, isWinner, color, team, role, isStartPlayer]
      properties:
        playerId: { $ref: '#/components/schemas/RecordUuid' }
        name: { type: string, minLength: 1, maxLength: 200 }
        score:
          {
            type: string,
            nullable: true,
            minLength: 1,
            maxLength: 200,
            description: As it was entered,
          }
        isWinner: { type: boolean }
        color: { type: string, maxLength: 200 }
        team: { type: integer, nullable: true, minimum: 1, maximum: 100 }
        role: { type: string, maxLength: 200 }
        isStartPlayer: { type: boolean }
    PlayRecord:
      type: object
      additionalProperties: false
      required:
        - id
        - gameId
        - gameNames
        - playedAt
        - durationMin
        - place
        - note
        - mode
        - isLowestScoreBest
        - quantity
        - isIgnoredInStats
        - remoteId
        - createdAt
        - updatedAt
        - players
        - expansionIds
        - photoIds
      properties:
        id: { $ref: '#/components/schemas/RecordUuid' }
        gameId: { $ref: '#/components/schemas/GameId' }
        gameNames: { $ref: '#/components/schemas/GameNames' }
        playedAt: { type: string, format: date, nullable: true }
        durationMin: { type: integer, nullable: true, minimum: 1, maximum: 1000000 }
        place: { type: string, maxLength: 200 }
        note: { type: string, maxLength: 20000 }
        mode: { type: string, enum: [competitive, teams, cooperative] }
        isLowestScoreBest: { type: boolean }
        quantity: { type: integer, minimum: 0, maximum: 10000 }
        isIgnoredInStats: { type: boolean }
        remoteId: { type: string, nullable: true, pattern: '^[A-Za-z0-9_-]{1,64}$' }
        createdAt: { $ref: '#/components/schemas/RecordTime' }
        updatedAt: { $ref: '#/components/schemas/RecordTime' }
        players: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/PlayPlayer' } }
        expansionIds: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/GameId' } }
        photoIds: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/RecordUuid' } }
    PhotoRecord:
      type: object
      description: Written by the server alone, when an upload completes
      required: [playId, remoteKey]
      properties:
        playId: { $ref: '#/components/schemas/RecordUuid' }
        remoteKey: { type: string }
    CollectionItemRecord:
      type: object
      additionalProperties: false
      required: [gameId, gameNames, addedAt]
      properties:
        gameId: { $ref: '#/components/schemas/GameId' }
        gameNames: { $ref: '#/components/schemas/GameNames' }
        addedAt: { $ref: '#/components/schemas/RecordTime' }
    WishlistItemRecord:
      type: object
      additionalProperties: false
      required: [gameId, gameNames, level, note, updatedAt]
      properties:
        gameId: { $ref: '#/components/schemas/GameId' }
        gameNames: { $ref: '#/components/schemas/GameNames' }
        level: { type: integer, minimum: 1, maximum: 4 }
        note: { type: string, maxLength: 500 }
        updatedAt: { $ref: '#/components/schemas/RecordTime' }
    QuestionRecord:
      type: object
      additionalProperties: false
      required: [id, gameId, gameNames, text, status, answerSegments, sources, viaVoice, createdAt]
      properties:
        id: { $ref: '#/components/schemas/RecordUuid' }
        gameId: { $ref: '#/components/schemas/GameId' }
        gameNames: { $ref: '#/components/schemas/GameNames' }
        text: { type: string }
        previousText: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/QuestionStatus' }
        answerSegments: { type: array, items: { $ref: '#/components/schemas/TokenEvent' } }
        sources: { type: array, items: { $ref: '#/components/schemas/Source' } }
        uncoveredText: { type: string, nullable: true }
        searchedPageCount: { type: integer, nullable: true, minimum: 0, maximum: 1000000 }
        viaVoice: { type: boolean }
        createdAt: { $ref: '#/components/schemas/RecordTime' }

    # Community account
    CommunityLinkRequest:
      type: object
      required: [username]
      properties:
        username: { type: string, minLength: 1, maxLength: 50 }
        password:
          { type: string, maxLength: 200, description: Used once. Without it the link only imports }
    Community:
      type: object
      required: [isAvailable]
      properties:
        isAvailable:
          { type: boolean, description: False on a server that does not contact BoardGameGeek }
        account: { $ref: '#/components/schemas/LinkedAccount' }
        credentialRef:
          type: string
          format: uuid
          description: An opaque reference to the stored login. Only the request that had the password gets it
    LinkedAccount:
      type: object
      required:
        [
          username,
          status,
          canUpload,
          revision,
          syncedCounts,
          pendingCount,
          missingCount,
          reviews,
          rejectionCount,
          rejections,
        ]
      properties:
        username: { type: string }
        status: { type: string, enum: [ok, authFailed, unreachable] }
        canUpload: { type: boolean, description: Whether it was linked with a password }
        lastSyncAt: { type: string, format: date-time }
        progress: { $ref: '#/components/schemas/CommunityProgress' }
        revision:
          {
            type: integer,
            description: Increases whenever there are new records for `POST /sync` to return,
          }
        syncedCounts:
          type: object
          description: The number of records that both sides have, by RecordType
          additionalProperties: { type: integer }
        pendingCount: { type: integer, description: Changes in Quibble that have not been sent }
        missingCount:
          {
            type: integer,
            description: Records that the site no longer lists and Quibble still has,
          }
        reviews: { type: array, items: { $ref: '#/components/schemas/CommunityReview' } }
        rejectionCount: { type: integer }
        rejections:
          { type: array, maxItems: 50, items: { $ref: '#/components/schemas/CommunityRejection' } }
    CommunityProgress:
      type: object
      description: Present while a sync is running or about to
      required: [phase, doneCount, totalCount]
      properties:
        phase: { type: string, enum: [queued, collection, plays, upload] }
        doneCount: { type: integer }
        totalCount: { type: integer, description: 0 while it is unknown }
    CommunityReview:
      type: object
      description: Changes that wait for the user. A `removal` deletes from Quibble, and the others write to the site
      required: [id, kind, counts]
      properties:
        id: { type: string }
        kind: { type: string, enum: [firstUpload, bulkUpload, removal] }
        counts:
          type: object
          description: By RecordType
          additionalProperties: { $ref: '#/components/schemas/CommunityChangeCounts' }
    CommunityChangeCounts:
      type: object
      required: [addedCount, editedCount, removedCount]
      properties:
        addedCount: { type: integer }
        editedCount: { type: integer }
        removedCount: { type: integer }
    CommunityDecision:
      type: object
      required: [isApproved]
      properties:
        isApproved: { type: boolean }
        credentialRef: { type: string, format: uuid }
    CommunityRejection:
      type: object
      required: [type, id, gameName, reason]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string }
        gameName: { type: string }
        playedAt: { type: string, description: A calendar date }
        reason: { type: string, enum: [refused, notApplied, noteTooLong, notImported] }
        message: { type: string, description: BoardGameGeek's own words }

    # Music
    Mood:
      type: string
      enum: [original, calm, tense, epic, whimsical]
    SoundtrackRequest:
      type: object
      required: [mood]
      properties:
        mood: { $ref: '#/components/schemas/Mood' }
        gameName:
          type: string
          maxLength: 500
          description: Determines the theme of a game that is not in the catalogue
    Soundtrack:
      type: object
      required: [id, title, durationSeconds, status, ambience]
      properties:
        id: { type: string, description: 'Changes whenever the audio does, so it is a cache key' }
        title: { type: string }
        durationSeconds: { type: number, format: double }
        status: { type: string, enum: [rendering, ready] }
        trackUrl:
          {
            type: string,
            description: A signed path on this server that expires. Present when ready,
          }
        byteCount: { type: integer, description: Present when ready }
        ambience: { $ref: '#/components/schemas/Ambience' }
    AmbienceName:
      type: string
      enum: [fireside, forest, rain, sea, space, tavern, wind]
    Ambience:
      type: object
      required: [id, name, url]
      properties:
        id: { type: string, description: 'Changes whenever the audio does, so it is a cache key' }
        name: { $ref: '#/components/schemas/AmbienceName' }
        url: { type: string, description: A path on this server }

    # Subscription
