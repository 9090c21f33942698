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
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in
      tags: [accounts]
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: A new session. An unknown account and a wrong password both give 401.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the tokens of this session
      tags: [accounts]
      x-access: user
      responses:
        '204':
          description: The session has ended.
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshToken
      summary: Issue a token for this session that lasts another 30 days
      tags: [accounts]
      x-access: user
      responses:
        '200':
          description: The new token.
          content: { application/json: { schema: { $ref: '#/components/schemas/Token' } } }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getProfile
      summary: Get the caller's account, membership and stores
      tags: [accounts]
      x-access: user
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      summary: Change the caller's name
      tags: [accounts]
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateUserRequest' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
  /businesses/{id}:
    get:
      operationId: getBusiness
      summary: Get the caller's business
      tags: [accounts]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateBusiness
      summary: Rename the business
      tags: [accounts]
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateBusinessRequest' } } }
      responses:
        '200':
          description: The business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /stores:
    get:
      operationId: listStores
      summary: List the accessible stores, or every store for a member with `transfers`
      tags: [accounts]
      x-access: member
      responses:
        '200':
          description: The stores on one page, oldest first, deactivated ones included.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoreList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStore
      summary: Add a store in the business's currency
      tags: [accounts]
      x-access: owner
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateStoreRequest' } } }
      responses:
        '201':
          description: The store.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}:
    get:
      operationId: getStore
      summary: Get a store
      tags: [accounts]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The store.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStore
      summary: Change, deactivate or reactivate a store
      tags: [accounts]
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateStoreRequest' } } }
      responses:
        '200':
          description: The store. Deactivating the last active store gives 409.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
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
        invite_code: { type: string, maxLength: 40 }
        region: { $ref: '#/components/schemas/Region' }
    SignInRequest:
      type: object
      required: [login_identifier, password]
      properties:
        login_identifier: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, maxLength: 1000 }
        region: { $ref: '#/components/schemas/Region' }
    Region:
      description: The ISO 3166 region, such as VN, of a phone number that has no country code.
      type: string
      maxLength: 3
    Language: { type: string, enum: [en, zh, vi] }
    Token:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Profile:
      type: object
      required: [user, member, business, stores, server_time]
      properties:
        user: { $ref: '#/components/schemas/User' }
        member: { nullable: true, allOf: [{ $ref: '#/components/schemas/Member' }] }
        business: { nullable: true, allOf: [{ $ref: '#/components/schemas/Business' }] }
        stores:
          description: The stores that the member may access, deactivated ones included.
          type: array
          items: { $ref: '#/components/schemas/Store' }
        server_time: { type: string, format: date-time }
    UpdateUserRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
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
        recovery_email: { type: string }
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
    UpdateBusinessRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
    StoreList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Store' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CreateStoreRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        timezone:
          description: Defaults to the first store's.
          type: string
          minLength: 1
          maxLength: 64
          x-binding: timezone
        allow_negative_stock: { type: boolean }
        receipt_header: { type: string, maxLength: 500 }
        receipt_footer: { type: string, maxLength: 500 }
    UpdateStoreRequest:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        timezone: { type: string, minLength: 1, maxLength: 64, x-binding: timezone }
        allow_negative_stock: { type: boolean }
        active: { type: boolean }
        receipt_header: { type: string, maxLength: 500 }
        receipt_footer: { type: string, maxLength: 500 }
