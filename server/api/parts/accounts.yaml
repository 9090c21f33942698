paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and sign in
      tags: [accounts]
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '201':
          description: The new account and its token.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /businesses:
    post:
      operationId: createBusiness
      summary: Create a business with its first store, owned by the caller
      tags: [accounts]
      x-access: user
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateBusinessRequest' } }
      responses:
        '201':
          description: The business. The caller's token stays valid.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreatedBusiness' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    SignUpRequest:
      type: object
      required: [login_identifier, password]
      properties:
        login_identifier: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 8, maxLength: 72 }
        name: { type: string, maxLength: 100 }
    Session:
      type: object
      required: [token, user, member]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        member: { nullable: true, allOf: [{ $ref: '#/components/schemas/Member' }] }
    User:
      type: object
      required: [id, login_identifier, name]
      properties:
        id: { type: string, format: uuid }
        login_identifier: { type: string }
        name: { type: string }
    Member:
      type: object
      required: [id, business_id, user_id, role, store_ids, permissions, active]
      properties:
        id: { type: string, format: uuid }
        business_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        store_ids: { type: array, items: { type: string, format: uuid } }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        active: { type: boolean }
    CreateBusinessRequest:
      type: object
      required: [name, store_name, currency, timezone]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        store_name: { type: string, minLength: 1, maxLength: 100 }
        currency: { type: string, minLength: 3, maxLength: 3 }
        timezone: { type: string, minLength: 1, maxLength: 64, x-binding: timezone }
    CreatedBusiness:
      type: object
      required: [business, store, member]
      properties:
        business: { $ref: '#/components/schemas/Business' }
        store: { $ref: '#/components/schemas/Store' }
        member: { $ref: '#/components/schemas/Member' }
    Business:
      type: object
      required: [id, name, owner_id, currency, currency_decimal_count, created_at]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        owner_id: { type: string, format: uuid }
        currency: { type: string }
        currency_decimal_count: { type: integer }
        created_at: { type: string, format: date-time }
    Store:
      type: object
      required:
        - id
        - business_id
        - name
        - currency
        - currency_decimal_count
        - timezone
        - utc_offset
        - order_prefix
        - allow_negative_stock
        - active
        - receipt_header
        - receipt_footer
      properties:
        id: { type: string, format: uuid }
        business_id: { type: string, format: uuid }
        name: { type: string }
        currency: { type: string }
        currency_decimal_count: { type: integer }
        timezone: { type: string }
        utc_offset: { type: string, description: 'The current offset, such as +07:00.' }
        order_prefix: { type: string }
        allow_negative_stock: { type: boolean }
        active: { type: boolean }
        receipt_header: { type: string }
        receipt_footer: { type: string }
