openapi: 3.0.3
info:
  title: Earsheet API
  version: 1.0.0
  description: Online lyrics recognition and library sync for the Earsheet app.
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      responses:
        '200':
          $ref: '#/components/responses/Healthy'
  /ready:
    get:
      operationId: getReadiness
      summary: Reports that the database answers.
      responses:
        '200':
          $ref: '#/components/responses/Healthy'
        default:
          $ref: '#/components/responses/Failure'
  /lyrics/chunks:
    post:
      operationId: recognizeChunk
      summary: Recognises the words in one chunk of a recording.
      description: >-
        Needs no identity and stores nothing. 400 and 413 are permanent; 429,
        502, 503 and 504 are worth a retry.
      parameters:
        - name: index
          in: query
          required: true
          description: Position of the chunk in the recording, from 0.
          schema: { type: integer, minimum: 0, maximum: 99 }
        - name: offsetSec
          in: query
          required: true
          description: Start of the chunk, in seconds from the start of the song.
          schema: { type: number, format: double, minimum: 0, maximum: 301 }
        - name: language
          in: query
          description: A code from an earlier response. Detected when absent.
          schema: { type: string, example: en }
      requestBody:
        required: true
        description: 16 kHz mono 16-bit PCM, at most 1 MiB.
        content:
          audio/wav:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The words. A chunk with no singing has no segments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transcript' }
        default:
          $ref: '#/components/responses/Failure'
  /changes:
    get:
      operationId: pullChanges
      summary: Returns one page of the records that changed after a cursor.
      security:
        - platformToken: []
      parameters:
        - $ref: '#/components/parameters/AccountProvider'
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Records in the order in which the server stored them.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: pushChanges
      summary: Stores records in one transaction.
      description: >-
        A song tombstone beats everything and removes the song's children.
        Otherwise the greater (updatedAt, deviceId) wins. Repeating a request
        is safe.
      security:
        - platformToken: []
      parameters:
        - $ref: '#/components/parameters/AccountProvider'
        - $ref: '#/components/parameters/Since'
      requestBody:
        required: true
        description: At most 4 MiB.
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangeBatch' }
      responses:
        '200':
          description: Every record that is not listed as rejected was resolved.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResult' }
        default:
          $ref: '#/components/responses/Failure'
  /account:
    delete:
      operationId: deleteAccount
      summary: Deletes the caller's account and all of its records.
      security:
        - platformToken: []
      parameters:
        - $ref: '#/components/parameters/AccountProvider'
      responses:
        '204':
          description: Nothing is stored for the caller.
        default:
          $ref: '#/components/responses/Failure'
components:
  securitySchemes:
    platformToken:
      type: http
      scheme: bearer
      description: A Google ID token or a CloudKit web auth token.
  parameters:
    AccountProvider:
      name: X-Account-Provider
      in: header
      required: true
      description: The platform that issued the bearer token.
      schema: { $ref: '#/components/schemas/AccountProvider' }
    Since:
      name: since
      in: query
      description: The last cursor that the device received. Absent at first.
      schema: { type: string }
      x-go-type-skip-optional-pointer: true
  responses:
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Health' }
    Failure:
      description: Any failure.
      headers:
        Retry-After:
          description: Seconds to wait, with 429 and 503.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'For developers, not for users.' }
    ErrorCode:
      type: string
      description: |
        - `invalid_request` (400)
        - `unauthorized` (401): fetch a new token.
        - `not_found` (404)
        - `cursor_expired` (410): a backup was restored. Queue every record and pull from the start.
        - `account_deleted` (410): the synced data was deleted after this cursor was issued.
        - `too_large` (413)
        - `rate_limited` (429)
        - `internal` (500)
        - `recognition_failed` (502)
        - `unavailable` (503): the database, the identity provider or the speech queue.
        - `timeout` (504)
      enum:
        - invalid_request
        - unauthorized
        - not_found
        - cursor_expired
        - account_deleted
        - too_large
        - rate_limited
        - internal
        - recognition_failed
        - unavailable
        - timeout
    Transcript:
      type: object
      required: [language, segments]
      properties:
        language:
          type: string
          nullable: true
          description: Language code, or null when there are no words.
        segments:
          type: array
          items: { $ref: '#/components/schemas/TranscriptSegment' }
    TranscriptSegment:
      type: object
      description: One phrase.
      required: [words]
      properties:
        words:
          type: array
          items: { $ref: '#/components/schemas/TranscriptWord' }
    TranscriptWord:
      type: object
      description: Times are seconds from the start of the song.
      required: [text, startSec, endSec]
      properties:
        text: { type: string }
        startSec: { type: number, format: double }
        endSec: { type: number, format: double }
    AccountProvider:
      type: string
      enum: [google, icloud]
    RecordType:
      type: string
      enum: [song, line, word, placement, folder, entitlement]
    SyncRecord:
      type: object
      required: [type, id, songId, updatedAt, deviceId, deleted, data]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string, minLength: 1, maxLength: 128 }
        songId:
          type: string
          nullable: true
          maxLength: 128
          description: Set on a line, word or placement, and null on the rest.
        updatedAt:
          type: string
          format: date-time
          description: >-
            Kept to the millisecond. A user's edit advances it by at least
            10 ms, and an automatic write by 1 ms. The server replaces a time
            more than 5 minutes ahead.
        deviceId: { type: string, minLength: 1, maxLength: 128 }
        deleted: { type: boolean }
        data:
          type: object
          additionalProperties: true
          description: >-
            The app's fields: at most 64 KiB, with no string over 10,000
            characters and no NUL. A deleted line or word keeps only lineId and
            index, and any other deleted record keeps nothing.
          x-go-type: json.RawMessage
    ChangeBatch:
      type: object
      required: [records]
      properties:
        records:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/SyncRecord' }
          # Decoded one at a time, so that a malformed record blocks no other.
          x-go-type: '[]json.RawMessage'
    PushResult:
      type: object
      required: [cursor, rejected]
      properties:
        cursor:
          type: string
          description: >-
            Replaces the device's cursor. It skips the pushed records when the
            device has nothing to learn from pulling them.
        rejected:
          type: array
          items: { $ref: '#/components/schemas/Rejection' }
    Rejection:
      type: object
      required: [index, reason, message]
      properties:
        index:
          { type: integer, description: Position in the request's records. }
        reason: { type: string, enum: [invalid, storage_full] }
        message: { type: string }
    ChangePage:
      type: object
      required: [records, cursor, hasMore]
      properties:
        records:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { type: string }
        hasMore: { type: boolean }
