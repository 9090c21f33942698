openapi: 3.0.3
info:
  title: Sizerun API
  version: 1.0.0
  description: |
    Sales, stock, debts and cash for clothing shops.

    `x-access` states who may call an operation: `public`, `user` (signed in), `member` (active in
    a business), `manager` (owner or manager role), `owner`, or a list of permissions that are all
    required. An ID of another business gives 404, and a store without access gives 403.

    A request with a `client_uuid` can be repeated: the first gives 201, and a repeat gives 200 with
    the resource as it now stands.
security:
  - bearerToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is up
      tags: [health]
      x-access: public
      security: []
      responses:
        '200':
          description: The process is up.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that PostgreSQL answers
      tags: [health]
      x-access: public
      security: []
      responses:
        '200':
          description: PostgreSQL answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Store: { name: store, in: query, required: true, schema: { type: string, format: uuid } }
    OptionalStore:
      name: store
      in: query
      description: Absent means every store that the member may access.
      schema: { type: string, format: uuid }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 4000 } }
    Search: { name: search, in: query, schema: { type: string, maxLength: 200 } }
    StartDate: { name: start_date, in: query, required: true, schema: { type: string, format: date } }
    EndDate: { name: end_date, in: query, required: true, schema: { type: string, format: date } }
    OptionalStartDate: { name: start_date, in: query, schema: { type: string, format: date } }
    OptionalEndDate: { name: end_date, in: query, schema: { type: string, format: date } }

  responses:
    Error:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }

  schemas:
    Money:
      description: An amount in a response. It has two decimals and may be negative.
      type: string
      pattern: '^-?\d+\.\d{2}$'
      x-go-type: money.Amount
      x-go-type-import: { path: sizerun.app/server/internal/money }
    Amount:
      description: A total in a request, in whole minor units of the business's currency.
      type: string
      pattern: '^\d{1,14}(\.\d{1,2})?$'
      x-binding: amount
      x-go-type: money.Amount
      x-go-type-import: { path: sizerun.app/server/internal/money }
    PositiveAmount:
      description: An Amount above zero.
      type: string
      pattern: '^\d{1,14}(\.\d{1,2})?$'
      x-binding: amount,positive_amount
      x-go-type: money.Amount
      x-go-type-import: { path: sizerun.app/server/internal/money }
    Price:
      description: A unit price or unit cost in a request.
      type: string
      pattern: '^\d{1,10}(\.\d{1,2})?$'
      x-binding: amount,price
      x-go-type: money.Amount
      x-go-type-import: { path: sizerun.app/server/internal/money }
    Quantity: { type: integer, minimum: 1, maximum: 1000000 }
    NextCursor:
      description: The `cursor` of the next page, or null on the last page.
      type: string
      nullable: true
    PaymentMethod: { type: string, enum: [cash, transfer, card, other] }
    Tier: { type: string, enum: [retail, wholesale] }
    Role: { type: string, enum: [owner, manager, clerk] }
    Permission:
      type: string
      enum:
        - view_cost
        - view_reports
        - void_order
        - edit_products
        - purchases
        - transfers
        - stocktake
        - expenses
        - manage_staff
    StockMoveReason:
      type: string
      enum:
        - sale
        - return
        - purchase
        - transfer_out
        - transfer_in
        - stocktake
        - void
        - opening_stock
        - adjustment
        - supplier_return
    CashEntryKind:
      type: string
      enum:
        - sale_payment
        - debt_payment
        - refund
        - expense
        - cash_in
        - cash_out
        - supplier_payment
        - cash_variance
    CustomerEntryKind:
      type: string
      enum: [opening_balance, order, payment, refund, return, void, write_off]
    DocumentType:
      description: The kind of document that a ledger row's `ref_id` identifies.
      type: string
      enum:
        - order
        - payment
        - customer
        - product
        - purchase
        - supplier
        - transfer
        - stocktake
        - adjustment
        - expense
        - cash_entry
        - day_close
        - member
        - store
        - import
    Event:
      description: A live update. It names what changed, and the client fetches it again.
      type: object
      required: [kind, id]
      properties:
        kind: { $ref: '#/components/schemas/DocumentType' }
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid, description: Absent for a business-wide change. }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_credentials
        - unauthenticated
        - forbidden
        - not_found
        - insufficient_stock
        - overpayment
        - walk_in_unpaid
        - return_qty_exceeded
        - receipt_qty_exceeded
        - duplicate_key
        - invalid_state
        - sold_at_out_of_range
        - payload_too_large
        - rate_limited
        - internal_error
        - service_unavailable
        - storage_full
    ErrorDetail:
      type: object
      properties:
        field: { type: string }
        line_id: { type: string, format: uuid }
        available_qty: { type: integer }
    Error:
      type: object
      required: [code, message, details]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        details: { type: array, items: { $ref: '#/components/schemas/ErrorDetail' } }
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/Error' }
