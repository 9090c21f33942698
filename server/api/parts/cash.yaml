paths:
  /cash-entries:
    get:
      operationId: listCashEntries
      summary: List a store's cash journal, newest first, with the running balance
      description: With `method`, the running balance is that method's alone.
      tags: [cash]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/Store'
        - $ref: '#/components/parameters/OptionalStartDate'
        - $ref: '#/components/parameters/OptionalEndDate'
        - { name: method, in: query, schema: { $ref: '#/components/schemas/PaymentMethod' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashEntryList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCashEntry
      summary: Record money that is put in or taken out and is not trade
      tags: [cash]
      x-access: [expenses]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateCashEntryRequest' } }
      responses:
        '200':
          description: A repeat. The entry of the first request.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashEntry' } } }
        '201':
          description: The new entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashEntry' } } }
        default: { $ref: '#/components/responses/Error' }
  /cash-summary:
    get:
      operationId: getCashSummary
      summary: Sum a store's cash journal over a date range
      tags: [cash]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/Store'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - { name: method, in: query, schema: { $ref: '#/components/schemas/PaymentMethod' } }
      responses:
        '200':
          description: The balances before and after the range, and the money that moved in it.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /cash-drawer:
    get:
      operationId: getCashDrawer
      summary: Get the cash that a store's drawer should hold now
      tags: [cash]
      x-access: [expenses]
      parameters:
        - $ref: '#/components/parameters/Store'
      responses:
        '200':
          description: The journal's balance for the method `cash`.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashDrawer' } } }
        default: { $ref: '#/components/responses/Error' }
  /day-closes:
    get:
      operationId: listDayCloses
      summary: List a store's day closes, newest first
      tags: [cash]
      x-access: [expenses]
      parameters:
        - $ref: '#/components/parameters/Store'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of day closes.
          content: { application/json: { schema: { $ref: '#/components/schemas/DayCloseList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDayClose
      summary: Record the counted cash, and any difference as a `cash_variance` entry
      description: |
        `expected_cash` is the figure that the member saw. If the balance has changed since, the
        request is refused with `invalid_state`, so that no unseen difference is recorded.
      tags: [cash]
      x-access: [expenses]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateDayCloseRequest' } }
      responses:
        '200':
          description: A repeat. The day close of the first request.
          content: { application/json: { schema: { $ref: '#/components/schemas/DayClose' } } }
        '201':
          description: The new day close.
          content: { application/json: { schema: { $ref: '#/components/schemas/DayClose' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    CashEntry:
      description: '`amount` is negative for money that left. `running_balance` is set in the journal.'
      type: object
      required:
        [id, store_id, amount, kind, method, ref_type, ref_id, note, occurred_at, date, created_at, created_by, created_by_name]
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/Money' }
        running_balance: { $ref: '#/components/schemas/Money' }
        kind: { $ref: '#/components/schemas/CashEntryKind' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        ref_type: { $ref: '#/components/schemas/DocumentType' }
        ref_id: { type: string, format: uuid }
        order_number: { type: string }
        counterparty_name: { type: string, description: The customer or the supplier. }
        expense_category: { type: string }
        note: { type: string }
        occurred_at: { type: string, format: date-time }
        date: { type: string, format: date, description: In the store's time zone. }
        created_at: { type: string, format: date-time }
        created_by: { type: string, format: uuid }
        created_by_name: { type: string }
    CashEntryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CashEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CashSummary:
      description: closing_balance = opening_balance + money_in - money_out.
      type: object
      required: [opening_balance, money_in, money_out, closing_balance]
      properties:
        opening_balance: { $ref: '#/components/schemas/Money' }
        money_in: { $ref: '#/components/schemas/Money' }
        money_out: { $ref: '#/components/schemas/Money' }
        closing_balance: { $ref: '#/components/schemas/Money' }
    ManualCashEntryKind: { type: string, enum: [cash_in, cash_out] }
    CreateCashEntryRequest:
      type: object
      required: [client_uuid, store_id, kind, amount, method]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ManualCashEntryKind' }
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string, maxLength: 1000 }
    CashDrawer:
      type: object
      required: [expected_cash]
      properties:
        expected_cash: { $ref: '#/components/schemas/Money' }
    DayClose:
      description: variance = counted_cash - expected_cash.
      type: object
      required:
        [id, store_id, expected_cash, counted_cash, variance, note, created_at, created_by, created_by_name]
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        expected_cash: { $ref: '#/components/schemas/Money' }
        counted_cash: { $ref: '#/components/schemas/Money' }
        variance: { $ref: '#/components/schemas/Money' }
        note: { type: string }
        created_at: { type: string, format: date-time }
        created_by: { type: string, format: uuid }
        created_by_name: { type: string }
    DayCloseList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DayClose' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CreateDayCloseRequest:
      type: object
      required: [client_uuid, store_id, counted_cash]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        counted_cash: { $ref: '#/components/schemas/Amount' }
        expected_cash: { $ref: '#/components/schemas/Money' }
        note: { type: string, maxLength: 1000 }
