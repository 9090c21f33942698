paths:
  /transfers:
    get:
      operationId: listTransfers
      summary: List transfers from or to a store, newest first
      tags: [transfers]
      x-access: [transfers]
      parameters:
        - { $ref: '#/components/parameters/OptionalStore' }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TransferStatus' } }
        - { name: direction, in: query, schema: { $ref: '#/components/schemas/TransferDirection' } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of transfers.
          content: { application/json: { schema: { $ref: '#/components/schemas/TransferList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTransfer
      summary: Create a transfer as a draft or already sent, with access to the source
      description: >
        The status `sent` moves stock, so it needs a `client_uuid`.
      tags: [transfers]
      x-access: [transfers]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateTransferRequest' } }
      responses:
        '201':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        '200':
          description: A repeat of `client_uuid`.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/incoming-count:
    get:
      operationId: countIncomingTransfers
      summary: Count the sent transfers that a store has yet to receive
      tags: [transfers]
      x-access: [transfers]
      parameters:
        - { $ref: '#/components/parameters/OptionalStore' }
      responses:
        '200':
          description: The count.
          content:
            application/json: { schema: { $ref: '#/components/schemas/IncomingTransferCount' } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}:
    get:
      operationId: getTransfer
      summary: Get a transfer, with access to either store
      tags: [transfers]
      x-access: [transfers]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateTransfer
      summary: Change a draft, with access to the source
      description: >
        `lines` replaces every line.
      tags: [transfers]
      x-access: [transfers]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateTransferRequest' } }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/send:
    post:
      operationId: sendTransfer
      summary: Take a draft's units out of the source store
      tags: [transfers]
      x-access: [transfers]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/receive:
    post:
      operationId: receiveTransfer
      summary: Add a sent transfer's units to the destination store
      description: >
        A line that the request does not name arrives in full. What is missing is the shortage.
      tags: [transfers]
      x-access: [transfers]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReceiveTransferRequest' } }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/cancel:
    post:
      operationId: cancelTransfer
      summary: Cancel a draft, with access to the source
      tags: [transfers]
      x-access: [transfers]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    TransferStatus: { type: string, enum: [draft, sent, received, cancelled] }
    InitialTransferStatus: { type: string, enum: [draft, sent] }
    TransferDirection: { type: string, enum: [incoming, outgoing] }
    TransferSummary:
      type: object
      required:
        - id
        - number
        - from_store
        - from_store_name
        - to_store
        - to_store_name
        - status
        - created_at
        - qty
        - shortage
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        from_store: { type: string, format: uuid }
        from_store_name: { type: string }
        to_store: { type: string, format: uuid }
        to_store_name: { type: string }
        status: { $ref: '#/components/schemas/TransferStatus' }
        created_at: { type: string, format: date-time }
        sent_at: { type: string, format: date-time }
        received_at: { type: string, format: date-time }
        qty: { type: integer }
        shortage: { type: integer }
    TransferList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TransferSummary' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Transfer:
      type: object
      required:
        - id
        - number
        - from_store
        - from_store_name
        - to_store
        - to_store_name
        - status
        - created_at
        - qty
        - shortage
        - note
        - created_by_name
        - lines
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        from_store: { type: string, format: uuid }
        from_store_name: { type: string }
        to_store: { type: string, format: uuid }
        to_store_name: { type: string }
        status: { $ref: '#/components/schemas/TransferStatus' }
        created_at: { type: string, format: date-time }
        sent_at: { type: string, format: date-time }
        received_at: { type: string, format: date-time }
        qty: { type: integer }
        shortage: { type: integer }
        note: { type: string }
        created_by_name: { type: string }
        sent_by_name: { type: string }
        received_by_name: { type: string }
        lines: { type: array, items: { $ref: '#/components/schemas/TransferLine' } }
    TransferLine:
      type: object
      required:
        - id
        - transfer_id
        - product_id
        - product_code
        - product_name
        - variant_id
        - color
        - size
        - qty
        - shortage
      properties:
        id: { type: string, format: uuid }
        transfer_id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        product_code: { type: string }
        product_name: { type: string }
        variant_id: { type: string, format: uuid }
        color: { type: string }
        size: { type: string }
        qty: { type: integer }
        qty_received: { type: integer, description: Absent until the transfer is received. }
        shortage: { type: integer }
    TransferLineRequest:
      type: object
      required: [id, variant_id, qty]
      properties:
        id: { type: string, format: uuid }
        variant_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
    CreateTransferRequest:
      type: object
      required: [from_store, to_store, lines]
      properties:
        client_uuid: { type: string, format: uuid }
        from_store: { type: string, format: uuid }
        to_store: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=ID
          items: { $ref: '#/components/schemas/TransferLineRequest' }
        note: { type: string, maxLength: 500 }
        status: { $ref: '#/components/schemas/InitialTransferStatus' }
    UpdateTransferRequest:
      type: object
      properties:
        to_store: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=ID
          items: { $ref: '#/components/schemas/TransferLineRequest' }
        note: { type: string, maxLength: 500 }
    ReceivedTransferLine:
      type: object
      required: [line_id]
      properties:
        line_id: { type: string, format: uuid }
        qty: { type: integer, minimum: 0, maximum: 1000000, description: The sent quantity by default. }
    ReceiveTransferRequest:
      type: object
      properties:
        lines:
          type: array
          maxItems: 2500
          x-binding: unique=LineID
          items: { $ref: '#/components/schemas/ReceivedTransferLine' }
    IncomingTransferCount:
      type: object
      required: [transfer_count]
      properties:
        transfer_count: { type: integer }
