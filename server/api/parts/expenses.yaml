paths:
  /expenses:
    get:
      operationId: listExpenses
      summary: List a store's expenses, newest date first, with their total
      tags: [expenses]
      x-access: [expenses]
      parameters:
        - $ref: '#/components/parameters/Store'
        - $ref: '#/components/parameters/OptionalStartDate'
        - $ref: '#/components/parameters/OptionalEndDate'
        - { name: category, in: query, schema: { type: string, maxLength: 60 } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of expenses.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createExpense
      summary: Record an expense and its cash entry
      description: An expense of an earlier date occurs at noon on that date. A later date is refused.
      tags: [expenses]
      x-access: [expenses]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateExpenseRequest' } }
      responses:
        '200':
          description: A repeat. The expense as it now stands.
          content: { application/json: { schema: { $ref: '#/components/schemas/Expense' } } }
        '201':
          description: The new expense.
          content: { application/json: { schema: { $ref: '#/components/schemas/Expense' } } }
        default: { $ref: '#/components/responses/Error' }
  /expenses/{id}:
    get:
      operationId: getExpense
      summary: Get an expense
      tags: [expenses]
      x-access: [expenses]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The expense.
          content: { application/json: { schema: { $ref: '#/components/schemas/Expense' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateExpense
      summary: Change an expense and its cash entry
      description: The audit log keeps the old values. A repeat changes nothing.
      tags: [expenses]
      x-access: [expenses]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateExpenseRequest' } }
      responses:
        '200':
          description: The changed expense.
          content: { application/json: { schema: { $ref: '#/components/schemas/Expense' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteExpense
      summary: Delete an expense and its cash entry
      description: The audit log keeps the old values. A repeat changes nothing.
      tags: [expenses]
      x-access: [expenses]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The expense is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /expense-categories:
    get:
      operationId: listExpenseCategories
      summary: List the categories of a store's expenses, most used first
      tags: [expenses]
      x-access: [expenses]
      parameters:
        - $ref: '#/components/parameters/Store'
      responses:
        '200':
          description: Up to 200 categories.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ExpenseCategoryList' } }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    Expense:
      type: object
      required: [id, store_id, amount, category, date, method, note, created_at, created_by]
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/Money' }
        category: { type: string }
        date: { type: string, format: date }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string }
        created_at: { type: string, format: date-time }
        created_by: { type: string, format: uuid }
        deleted_at:
          description: Set only when a repeated create finds its expense deleted.
          type: string
          format: date-time
    ExpenseList:
      description: '`total_amount` sums every page.'
      type: object
      required: [items, next_cursor, total_amount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Expense' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        total_amount: { $ref: '#/components/schemas/Money' }
    ExpenseCategoryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
    CreateExpenseRequest:
      type: object
      required: [client_uuid, store_id, amount, category, date]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        category: { type: string, minLength: 1, maxLength: 60 }
        date: { type: string, format: date }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string, maxLength: 1000 }
    UpdateExpenseRequest:
      type: object
      properties:
        store_id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        category: { type: string, minLength: 1, maxLength: 60 }
        date: { type: string, format: date }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string, maxLength: 1000 }
