paths:
  /customers:
    get:
      operationId: listCustomers
      summary: List customers with their balances
      tags: [customers]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Search'
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/CustomerSort' } }
        - name: debtors_only
          in: query
          description: Leaves out customers whose balance is 0, as the sort `oldest_debt` always does.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of customers.
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCustomer
      summary: Add a customer
      description: An opening balance above 0, or a credit limit, needs the owner or manager role.
      tags: [customers]
      x-access: member
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateCustomerRequest' } }
      responses:
        '200':
          description: A repeat of `id`. The customer as it now stands.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        '201':
          description: The new customer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}:
    get:
      operationId: getCustomer
      summary: Get a customer
      tags: [customers]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The customer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCustomer
      summary: Change a customer
      description: |
        The credit limit and the opening balance need the owner or manager role. Changing an opening
        balance that has been settled, even in part, is `invalid_state`.
      tags: [customers]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateCustomerRequest' } }
      responses:
        '200':
          description: The changed customer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Error' }
  /sync/customers:
    get:
      operationId: syncCustomers
      summary: List the customers that changed since the cursor
      tags: [customers]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of changes.
          content:
            application/json: { schema: { $ref: '#/components/schemas/CustomerChanges' } }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    Customer:
      type: object
      required: [id, name, tier, note, balance, opening_balance, opening_balance_paid, created_at]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        tier: { $ref: '#/components/schemas/Tier' }
        note: { type: string }
        credit_limit: { $ref: '#/components/schemas/Money' }
        balance: { $ref: '#/components/schemas/Money' }
        opening_balance: { $ref: '#/components/schemas/Money' }
        opening_balance_paid: { $ref: '#/components/schemas/Money' }
        opening_balance_date: { type: string, format: date }
        oldest_debt_date:
          description: The date of the oldest unpaid amount. Absent when the balance is 0.
          type: string
          format: date
        created_at: { type: string, format: date-time }
    CustomerSort:
      description: By name (the default), largest balance first, or oldest debt first.
      type: string
      enum: [name, balance, oldest_debt]
    CustomerList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CustomerChanges:
      type: object
      required: [items, deleted_ids, next_cursor, has_more, is_reset]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        deleted_ids: { type: array, items: { type: string, format: uuid } }
        next_cursor: { type: string }
        has_more: { type: boolean }
        is_reset: { type: boolean, description: This page starts a full copy. }
    CreateCustomerRequest:
      type: object
      required: [name, tier]
      properties:
        id: { type: string, format: uuid, description: Makes the request repeatable. }
        name: { type: string, minLength: 1, maxLength: 100 }
        phone: { type: string, maxLength: 40 }
        tier: { $ref: '#/components/schemas/Tier' }
        note: { type: string, maxLength: 1000 }
        credit_limit: { $ref: '#/components/schemas/Amount' }
        opening_balance: { $ref: '#/components/schemas/Amount' }
        opening_balance_date:
          description: Today by default, and never later, in the first store's time zone.
          type: string
          format: date
    UpdateCustomerRequest:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        phone: { type: string, maxLength: 40, description: An empty string removes the number. }
        tier: { $ref: '#/components/schemas/Tier' }
        note: { type: string, maxLength: 1000 }
        credit_limit: { $ref: '#/components/schemas/Amount' }
        remove_credit_limit: { type: boolean }
        opening_balance: { $ref: '#/components/schemas/Amount' }
        opening_balance_date: { type: string, format: date }
