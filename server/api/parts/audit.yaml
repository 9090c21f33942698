paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: List the audit log of the accessible stores and of the business as a whole
      tags: [audit]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - { name: member, in: query, schema: { type: string, format: uuid } }
        - { name: ref_type, in: query, schema: { $ref: '#/components/schemas/DocumentType' } }
        - $ref: '#/components/parameters/OptionalStartDate'
        - $ref: '#/components/parameters/OptionalEndDate'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The entries, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } } }
        default: { $ref: '#/components/responses/Error' }
  /rejected-requests:
    post:
      operationId: reportRejectedRequest
      summary: Record in the audit log that an entry of a device's queue was rejected
      description: |
        Access to `store_id` is not required, because losing it is one cause of a rejection.
      tags: [audit]
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportRejectedRequest' } } }
      responses:
        '204':
          description: The report is recorded. A repeat changes nothing.
        default: { $ref: '#/components/responses/Error' }
  /feedback:
    post:
      operationId: createFeedback
      summary: Store feedback and mail it to support
      tags: [feedback]
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateFeedbackRequest' } } }
      responses:
        '201':
          description: The feedback.
          content: { application/json: { schema: { $ref: '#/components/schemas/Feedback' } } }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      summary: Receive live events over a WebSocket
      description: |
        The client sends `{"token": "..."}` within 5 seconds. The server answers `{"ready": true}` and
        then sends each `Event` that the member may see. It sends `ready` again whenever events may
        have been missed, and closes with code 1008 when the token or the membership ends.
      tags: [events]
      x-access: public
      security: []
      responses:
        '101':
          description: The connection is a WebSocket.
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    AuditEntry:
      type: object
      required: [id, action, ref_type, ref_id, details, occurred_at, created_by, created_by_name]
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        action: { type: string, description: 'Such as `order_voided`.' }
        ref_type: { $ref: '#/components/schemas/DocumentType' }
        ref_id: { type: string, format: uuid }
        member_name: { type: string, description: The name of the member that `ref_id` identifies. }
        details:
          description: Values that depend on `action`. Costs are absent without `view_cost`.
          type: object
          additionalProperties: true
        occurred_at: { type: string, format: date-time }
        created_by: { type: string, format: uuid }
        created_by_name: { type: string }
    AuditEntryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ReportRejectedRequest:
      type: object
      required: [client_uuid, kind, error_code, request]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        kind: { type: string, minLength: 1, maxLength: 40, description: 'Such as `order`.' }
        error_code: { type: string, minLength: 1, maxLength: 40 }
        request: { $ref: '#/components/schemas/RejectedRequest' }
    RejectedRequest:
      description: The recorded fields of a rejected request. Its values need not be in range.
      type: object
      properties:
        customer_id: { type: string, format: uuid }
        name: { type: string, maxLength: 1000 }
        lines: { type: array, maxItems: 10000, items: { $ref: '#/components/schemas/RejectedLine' } }
        discount: { type: string, maxLength: 40 }
        payments: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/RejectedPayment' } }
        amount: { type: string, maxLength: 40 }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        sold_at: { type: string, format: date-time }
        paid_at: { type: string, format: date-time }
    RejectedLine:
      type: object
      required: [variant_id, qty]
      properties:
        variant_id: { type: string, format: uuid }
        qty: { type: integer }
        unit_price: { type: string, maxLength: 40 }
    RejectedPayment:
      type: object
      required: [amount, method]
      properties:
        amount: { type: string, maxLength: 40 }
        method: { $ref: '#/components/schemas/PaymentMethod' }
    CreateFeedbackRequest:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 5000 }
    Feedback:
      type: object
      required: [id, user_id, text, created_at]
      properties:
        id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        text: { type: string }
        created_at: { type: string, format: date-time }
