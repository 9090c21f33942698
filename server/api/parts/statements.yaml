paths:
  /customers/{id}/entries:
    get:
      operationId: listCustomerEntries
      summary: List a customer's history, newest first, with the running balance
      tags: [statements]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json: { schema: { $ref: '#/components/schemas/CustomerEntryList' } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}/ageing:
    get:
      operationId: getCustomerAgeing
      summary: Split a customer's balance by age
      tags: [statements]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The balance by age, as of today.
          content: { application/json: { schema: { $ref: '#/components/schemas/DebtAgeing' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}/statement:
    get:
      operationId: getCustomerStatement
      summary: Get a customer's statement for a date range
      description: Both dates are included, in the time zone of the business's first store.
      tags: [statements]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
      responses:
        '200':
          description: The statement.
          content: { application/json: { schema: { $ref: '#/components/schemas/Statement' } } }
        default: { $ref: '#/components/responses/Error' }
  /statements:
    get:
      operationId: listDebtorStatements
      summary: List the statement of every customer who owes now, oldest debt first
      tags: [statements]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of statements.
          content: { application/json: { schema: { $ref: '#/components/schemas/StatementList' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/debts:
    get:
      operationId: getDebtSummary
      summary: Sum what all customers owe the business, by age
      tags: [statements]
      x-access: [view_reports]
      responses:
        '200':
          description: The summary as of today. Debts belong to the business, not to a store.
          content: { application/json: { schema: { $ref: '#/components/schemas/DebtSummary' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    CustomerEntry:
      type: object
      required: [id, kind, amount, running_balance, ref_type, ref_id, occurred_at, date]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CustomerEntryKind' }
        amount: { $ref: '#/components/schemas/Money' }
        running_balance: { $ref: '#/components/schemas/Money' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        ref_type: { $ref: '#/components/schemas/DocumentType' }
        ref_id: { type: string, format: uuid }
        store_id: { type: string, format: uuid, description: The store of the order or payment. }
        order_number: { type: string }
        unit_count: { type: integer, description: The units sold or returned. }
        occurred_at: { type: string, format: date-time }
        date: { type: string, format: date, description: In the first store's time zone. }
    CustomerEntryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CustomerEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    DebtAgeing:
      description: Unpaid amounts by calendar days since their order or opening balance.
      type: object
      required: [up_to_30_days, from_31_to_60_days, over_60_days]
      properties:
        up_to_30_days: { $ref: '#/components/schemas/Money' }
        from_31_to_60_days: { $ref: '#/components/schemas/Money' }
        over_60_days: { $ref: '#/components/schemas/Money' }
    DebtSummary:
      type: object
      required: [balance, debtor_count, ageing]
      properties:
        balance: { $ref: '#/components/schemas/Money' }
        debtor_count: { type: integer }
        ageing: { $ref: '#/components/schemas/DebtAgeing' }
    Statement:
      description: |
        `entries` is oldest first. `ageing` splits the closing balance, and is absent when the
        customer has entries after `end_date`.
      type: object
      required: [customer, start_date, end_date, opening_balance, entries, closing_balance]
      properties:
        customer: { $ref: '#/components/schemas/Customer' }
        start_date: { type: string, format: date }
        end_date: { type: string, format: date }
        opening_balance: { $ref: '#/components/schemas/Money' }
        entries: { type: array, items: { $ref: '#/components/schemas/CustomerEntry' } }
        closing_balance: { $ref: '#/components/schemas/Money' }
        ageing: { $ref: '#/components/schemas/DebtAgeing' }
    StatementList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Statement' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
