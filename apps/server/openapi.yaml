openapi: 3.0.3
info:
  title: Firsthand mentor API
  version: 1.0.0
  description: Writes one reply to one journal day. The server stores neither the day nor the reply.
paths:
  /mentor:
    post:
      operationId: createMentorReply
      summary: Ask the mentor about one day
      security:
        - purchaseProof: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MentorRequest' }
      responses:
        '200':
          description: The mentor's reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MentorReply' }
        '400':
          description: A field is malformed, unknown or too long, or the day is empty.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '401':
          description: The proof of purchase is missing or forged, or its store is not configured.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '403':
          description: The purchase has expired, was refunded or is not yet paid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '413':
          description: The body is larger than 512 KiB.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '429':
          description: A daily quota or the rate limit of the client's address is exhausted.
          headers:
            Retry-After:
              description: Seconds until the limit resets.
              required: true
              schema: { type: integer, minimum: 1 }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '500':
          description: An unexpected server error.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '502':
          description: The AI service failed or returned no usable reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '503':
          description: The store or the database is unavailable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '504':
          description: The AI service did not reply before the request's deadline.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503':
          description: The database is unavailable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
components:
  securitySchemes:
    purchaseProof:
      type: http
      scheme: bearer
      description: '`app-store.<transaction JWS>` or `google-play.<productId>.<purchaseToken>`.'
  schemas:
    MentorRequest:
      type: object
      description: Lengths count Unicode code points after NUL is removed and the text is trimmed.
      additionalProperties: false
      required: [day, valueName]
      properties:
        day: { $ref: '#/components/schemas/MentorDay' }
        valueName:
          type: string
          nullable: true
          maxLength: 60
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' }
    MentorDay:
      type: object
      description: An absent answer is null. At least one field must be neither null nor empty.
      additionalProperties: false
      required:
        - outcome
        - obstacle
        - ifThen
        - evDone
        - obstacleAppeared
        - followedRule
        - avoided
        - workDone
        - result
      properties:
        outcome:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'max=200' }
        obstacle:
          type: string
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'max=10000' }
        ifThen:
          type: string
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'max=10000' }
        evDone:
          type: string
          nullable: true
          enum: ['yes', 'partly', 'no', null]
          x-go-type: string
          x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=yes partly no' }
        obstacleAppeared:
          type: boolean
          nullable: true
        followedRule:
          type: string
          nullable: true
          enum: ['yes', 'no', 'na', null]
          x-go-type: string
          x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=yes no na' }
        avoided:
          type: string
          nullable: true
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=10000' }
        workDone:
          type: string
          nullable: true
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=10000' }
        result:
          type: string
          nullable: true
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=10000' }
    MentorReply:
      type: object
      additionalProperties: false
      required: [reply]
      properties:
        reply: { type: string, minLength: 1, maxLength: 10000 }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - invalid_proof
            - purchase_inactive
            - body_too_large
            - rate_limited
            - quota_exceeded
            - internal_error
            - upstream_failed
            - service_unavailable
            - upstream_timeout
        message:
          type: string
          description: For developers. The app shows its own text.
        field:
          type: string
          description: With `invalid_request`, the field at fault, such as `day.outcome` or `body`.
