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

  # Accounts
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

  # Staff
  /members:
    get:
      operationId: listMemberNames
      summary: List the names of the business's members, for filters
      tags: [staff]
      x-access: member
      responses:
        '200':
          description: Every member on one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberNameList' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff:
    get:
      operationId: listStaff
      summary: List the members with their access
      tags: [staff]
      x-access: [manage_staff]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The members, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMemberList' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/invite:
    post:
      operationId: createInvite
      summary: Invite a person, replacing an earlier invite of theirs
      tags: [staff]
      x-access: [manage_staff]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateInviteRequest' } } }
      responses:
        '201':
          description: The invite, with `invite_code` unless the code is sent by mail.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}:
    get:
      operationId: getStaffMember
      summary: Get a member
      tags: [staff]
      x-access: [manage_staff]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMember' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStaffMember
      summary: Change a member's access, or deactivate or reactivate them
      description: |
        The caller cannot edit the owner, themselves, or anyone who has or would get a role,
        permission or store that the caller lacks.
      tags: [staff]
      x-access: [manage_staff]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateStaffMemberRequest' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMember' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites:
    get:
      operationId: listInvites
      summary: List the invites that have not been accepted
      tags: [staff]
      x-access: [manage_staff]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The invites, newest first, without their codes.
          content: { application/json: { schema: { $ref: '#/components/schemas/InviteList' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/accept:
    post:
      operationId: acceptInvite
      summary: Join a business with an invite code
      tags: [staff]
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcceptInviteRequest' } } }
      responses:
        '200':
          description: The membership. A wrong, expired or void code gives 400.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}:
    delete:
      operationId: revokeInvite
      summary: Revoke an invite
      tags: [staff]
      x-access: [manage_staff]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The code no longer works.
        default: { $ref: '#/components/responses/Error' }

  # Audit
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

  # Catalog
  /products:
    get:
      operationId: listProducts
      summary: List products with their stock and their sales of the last 7 days
      description: '`search` matches part of a code or name, or a whole barcode.'
      tags: [catalog]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/Search'
        - { name: category, in: query, schema: { type: string, maxLength: 100 } }
        - { name: low_stock, in: query, schema: { type: boolean } }
        - { name: archived, in: query, schema: { type: boolean, default: false } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/ProductSort' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of products.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProduct
      summary: Create a product with one variant for each colour and size
      description: "`opening_stock` also needs the stocktake permission."
      tags: [catalog]
      x-access: [edit_products]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateProductRequest' } } }
      responses:
        '201':
          description: The new product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        '200':
          description: The product of an earlier request with this client_uuid.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    get:
      operationId: getProduct
      summary: Read a product with its variants
      tags: [catalog]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProduct
      summary: Change, archive or restore a product
      tags: [catalog]
      x-access: [edit_products]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateProductRequest' } } }
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProduct
      summary: Delete a product, or archive it when a movement or a document refers to it
      tags: [catalog]
      x-access: [edit_products]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: What happened to the product.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductDeletion' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}/barcodes:
    post:
      operationId: generateProductBarcodes
      summary: Give each variant without a barcode an in-store EAN-13
      tags: [catalog]
      x-access: [edit_products]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}/stock:
    get:
      operationId: getProductStock
      summary: Read a product's stock, in transit and on order, in every accessible store
      tags: [stock]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The quantities. An absent variant has 0 of each.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductStock' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}/stock-history:
    get:
      operationId: listStockHistory
      summary: List a product's moves in a store, summed by document, newest first
      tags: [stock]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Store'
        - { name: variant, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockHistory' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}/photos:
    post:
      operationId: addProductPhoto
      summary: Add a JPEG, PNG or WebP photo of up to 20 MB and 25 megapixels
      tags: [catalog]
      x-access: [edit_products]
      x-max-body-bytes: 21037056
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: client_uuid, in: query, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '201':
          description: The product, with the new photo last.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        '200':
          description: The product; an earlier request with this client_uuid added the photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /product-sales:
    get:
      operationId: listProductSales
      summary: List the units of each product that a store sold today and in the 6 days before
      tags: [catalog]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Store'
      responses:
        '200':
          description: Units net of returns. An absent product has 0.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductSalesList' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Read a photo or a thumbnail
      description: The 128 random bits of the file name are what grants access.
      tags: [catalog]
      x-access: public
      security: []
      parameters:
        - { name: id, in: path, required: true, description: The file name., schema: { type: string } }
      responses:
        '200':
          description: The image, which never changes.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /sync/products:
    get:
      operationId: listProductChanges
      summary: List the products that changed since a cursor, without costs
      tags: [sync]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductChanges' } } }
        default: { $ref: '#/components/responses/Error' }
  /sync/stock-levels:
    get:
      operationId: listStockLevelChanges
      summary: List a store's stock levels that changed since a cursor
      tags: [sync]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Store'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockLevelChanges' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-levels:
    get:
      operationId: listStockLevels
      summary: List a store's stock levels; an absent variant has 0
      tags: [stock]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Store'
        - { name: product, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of levels.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockLevelList' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-moves:
    get:
      operationId: listStockMoves
      summary: List a store's stock moves, newest first
      tags: [stock]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Store'
        - { name: product, in: query, schema: { type: string, format: uuid } }
        - { name: variant, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of moves.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMoveList' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-adjustments:
    post:
      operationId: createStockAdjustment
      summary: Record opening stock or correct the stock of single variants
      tags: [stock]
      x-access: [stocktake]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateStockAdjustmentRequest' } }
      responses:
        '201':
          description: The moves.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockAdjustment' } } }
        '200':
          description: The moves of an earlier request with this client_uuid.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockAdjustment' } } }
        default: { $ref: '#/components/responses/Error' }

  # Customers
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

  # Sales
  /orders:
    post:
      operationId: createOrder
      summary: Record a sale
      tags: [orders]
      x-access: member
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateOrderRequest' } }
      responses:
        '201':
          description: The new order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        '200':
          description: A repeat of an accepted request.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listOrders
      summary: List orders, newest first
      description: >-
        `search` finds an order number with or without its prefix, a short reference (the first 8
        digits of `client_uuid`), or part of a product's code or name.
      tags: [orders]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/OptionalStartDate'
        - $ref: '#/components/parameters/OptionalEndDate'
        - { name: customer, in: query, schema: { type: string, format: uuid } }
        - { name: clerk, in: query, schema: { type: string, format: uuid } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/OrderStatus' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}:
    get:
      operationId: getOrder
      summary: Read an order
      tags: [orders]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/payments:
    post:
      operationId: addOrderPayment
      summary: Take a payment for an order
      tags: [orders]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AddOrderPaymentRequest' } }
      responses:
        '201':
          description: The order with the payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        '200':
          description: A repeat of an accepted request.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/return-preview:
    post:
      operationId: previewReturn
      summary: Calculate a return or an exchange without recording it
      tags: [orders]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PreviewReturnRequest' } }
      responses:
        '200':
          description: How the value of the return would be settled.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReturnPreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/returns:
    post:
      operationId: createReturn
      summary: Return units of an order
      description: >-
        A return that refunds money on an earlier day's order needs `void_order`.
      tags: [orders]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateReturnRequest' } }
      responses:
        '201':
          description: The order with the return.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        '200':
          description: A repeat of an accepted request.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/exchanges:
    post:
      operationId: createExchange
      summary: Return units and sell others in one transaction
      description: >-
        The new order has the store, customer and tier of the returned one. What the return would
        refund pays for the new order first, so only the difference reaches the cash journal.
      tags: [orders]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateExchangeRequest' } }
      responses:
        '201':
          description: The new order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        '200':
          description: A repeat of an accepted request.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/void-preview:
    get:
      operationId: previewOrderVoid
      summary: Calculate a void without recording it
      tags: [orders]
      x-access: [void_order]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: What the void would do.
          content: { application/json: { schema: { $ref: '#/components/schemas/VoidPreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/void:
    post:
      operationId: voidOrder
      summary: Void an order
      description: >-
        Only the owner may void an order of an earlier day.
      tags: [orders]
      x-access: [void_order]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/VoidOrderRequest' } }
      responses:
        '200':
          description: The voided order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}/last-prices:
    get:
      operationId: listLastPrices
      summary: List a customer's latest unit price for each product
      tags: [orders]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: One item for each product on a non-voided order.
          content: { application/json: { schema: { $ref: '#/components/schemas/LastPriceList' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}/payments:
    post:
      operationId: createDebtPayment
      summary: Take a payment for a customer's oldest debts
      tags: [payments]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateDebtPaymentRequest' } }
      responses:
        '201':
          description: The new payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        '200':
          description: A repeat of an accepted request.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /customers/{id}/write-offs:
    post:
      operationId: createWriteOff
      summary: Write off a customer's oldest debts
      tags: [payments]
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateWriteOffRequest' } }
      responses:
        '201':
          description: The write-off.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        '200':
          description: A repeat of an accepted request.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments:
    get:
      operationId: listPayments
      summary: List a customer's payments and write-offs, newest first
      tags: [payments]
      x-access: member
      parameters:
        - { name: customer, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the payments in accessible stores.
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}:
    get:
      operationId: getPayment
      summary: Read a payment
      tags: [payments]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/void:
    post:
      operationId: voidPayment
      summary: Void a payment and reopen what it settled
      description: >-
        Only the owner may void a write-off, or a payment of an earlier day.
      tags: [payments]
      x-access: [void_order]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/VoidPaymentRequest' } }
      responses:
        '200':
          description: The voided payment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
        default: { $ref: '#/components/responses/Error' }

  # Statements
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

  # Expenses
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

  # Cash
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

  # Purchasing
  /suppliers:
    get:
      operationId: listSuppliers
      summary: List suppliers by name
      tags: [suppliers]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of suppliers.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupplierList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSupplier
      summary: Add a supplier
      description: >
        `opening_balance` needs the owner or manager role, and `view_cost`.
      tags: [suppliers]
      x-access: [purchases]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateSupplierRequest' } }
      responses:
        '201':
          description: The supplier.
          content: { application/json: { schema: { $ref: '#/components/schemas/Supplier' } } }
        '200':
          description: A repeat of `client_uuid`.
          content: { application/json: { schema: { $ref: '#/components/schemas/Supplier' } } }
        default: { $ref: '#/components/responses/Error' }
  /suppliers/{id}:
    get:
      operationId: getSupplier
      summary: Get a supplier
      tags: [suppliers]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The supplier.
          content: { application/json: { schema: { $ref: '#/components/schemas/Supplier' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSupplier
      summary: Change a supplier
      description: >
        `opening_balance` needs the owner or manager role, and `view_cost`.
      tags: [suppliers]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateSupplierRequest' } }
      responses:
        '200':
          description: The supplier.
          content: { application/json: { schema: { $ref: '#/components/schemas/Supplier' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSupplier
      summary: Delete a supplier that has no purchase order, payment or opening balance
      tags: [suppliers]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204':
          description: The supplier is deleted.
        default: { $ref: '#/components/responses/Error' }
  /suppliers/{id}/entries:
    get:
      operationId: listSupplierEntries
      summary: List a supplier's receipts, returns and payments in accessible stores, newest first
      tags: [suppliers]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of entries.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SupplierEntryList' } }
        default: { $ref: '#/components/responses/Error' }
  /suppliers/{id}/payments:
    post:
      operationId: createSupplierPayment
      summary: Pay a supplier from a store's money, up to the balance
      tags: [suppliers]
      x-access: [purchases, view_cost]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateSupplierPaymentRequest' } }
      responses:
        '201':
          description: The payment.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SupplierPayment' } }
        '200':
          description: A repeat of `client_uuid`.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SupplierPayment' } }
        default: { $ref: '#/components/responses/Error' }
  /purchases:
    get:
      operationId: listPurchases
      summary: List purchase orders, newest first
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/OptionalStore' }
        - { name: supplier, in: query, schema: { type: string, format: uuid } }
        - name: status
          in: query
          explode: false
          schema: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/PurchaseStatus' } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of purchase orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPurchase
      summary: Create a purchase order as a draft, already ordered, or received in full
      description: >
        The status `received` moves stock, so it needs a `client_uuid`. Without `view_cost`,
        `unit_cost` and `update_cost` are ignored.
      tags: [purchases]
      x-access: [purchases]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreatePurchaseRequest' } }
      responses:
        '201':
          description: The purchase order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        '200':
          description: A repeat of `client_uuid`.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
  /purchases/{id}:
    get:
      operationId: getPurchase
      summary: Get a purchase order
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The purchase order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePurchase
      summary: Change a purchase order that is not yet received or cancelled
      description: >
        `lines` replaces every line. A line with receipts must keep its ID, variant and cost, and
        at least its received quantity.
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdatePurchaseRequest' } }
      responses:
        '200':
          description: The purchase order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
  /purchases/{id}/order:
    post:
      operationId: orderPurchase
      summary: Mark a draft as ordered
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The purchase order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
  /purchases/{id}/receive:
    post:
      operationId: receivePurchase
      summary: Add delivered units to stock
      description: >
        `update_cost` applies what `POST /cost-offers` shows, and is ignored without `view_cost`.
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReceivePurchaseRequest' } }
      responses:
        '200':
          description: The purchase order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
  /purchases/{id}/returns:
    post:
      operationId: returnPurchase
      summary: Return received units to the supplier, at the cost of their lines
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReturnPurchaseRequest' } }
      responses:
        '200':
          description: The purchase order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
  /purchases/{id}/close:
    post:
      operationId: closePurchase
      summary: Set a partly received order to received, and expect no more units
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The purchase order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
  /purchases/{id}/cancel:
    post:
      operationId: cancelPurchase
      summary: Cancel an order that has no receipts
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The purchase order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
  /product-costs:
    post:
      operationId: listProductCosts
      summary: Read the costs that new purchase lines default to
      description: >
        Changes nothing. It is a POST because 2,500 IDs do not fit in a URL.
      tags: [purchases]
      x-access: [purchases, view_cost]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ListProductCostsRequest' } }
      responses:
        '200':
          description: The cost of each product.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ProductCostList' } }
        default: { $ref: '#/components/responses/Error' }
  /cost-offers:
    post:
      operationId: listCostOffers
      summary: Compute the moving average costs that a receipt would give
      description: >
        Changes nothing.
      tags: [purchases]
      x-access: [purchases, view_cost]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ListCostOffersRequest' } }
      responses:
        '200':
          description: One offer per product whose cost would change.
          content: { application/json: { schema: { $ref: '#/components/schemas/CostOfferList' } } }
        default: { $ref: '#/components/responses/Error' }
  /restock-suggestions:
    get:
      operationId: listRestockSuggestions
      summary: List variants at or below their reorder point, grouped by product in code order
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/Store' }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of products.
          content:
            application/json: { schema: { $ref: '#/components/schemas/RestockSuggestionList' } }
        default: { $ref: '#/components/responses/Error' }
  /restock-suggestions/count:
    get:
      operationId: countRestockSuggestions
      summary: Count the restock suggestions of a store
      tags: [purchases]
      x-access: [purchases]
      parameters:
        - { $ref: '#/components/parameters/Store' }
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/RestockCount' } } }
        default: { $ref: '#/components/responses/Error' }

  # Transfers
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

  # Stocktakes
  /stocktakes:
    get:
      operationId: listStocktakes
      summary: List a store's stocktakes, newest first
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/OptionalStore' }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/StocktakeStatus' } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of stocktakes.
          content: { application/json: { schema: { $ref: '#/components/schemas/StocktakeList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: startStocktake
      summary: Start counting every item of a store, or one category
      description: >
        It is `invalid_state` when an open stocktake of the store covers one of the variants.
      tags: [stocktakes]
      x-access: [stocktake]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/StartStocktakeRequest' } }
      responses:
        '201':
          description: The stocktake.
          content: { application/json: { schema: { $ref: '#/components/schemas/Stocktake' } } }
        '200':
          description: A repeat of `client_uuid`.
          content: { application/json: { schema: { $ref: '#/components/schemas/Stocktake' } } }
        default: { $ref: '#/components/responses/Error' }
  /stocktakes/{id}:
    get:
      operationId: getStocktake
      summary: Get a stocktake and its progress
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The stocktake.
          content: { application/json: { schema: { $ref: '#/components/schemas/Stocktake' } } }
        default: { $ref: '#/components/responses/Error' }
  /stocktakes/{id}/totals:
    get:
      operationId: getStocktakeTotals
      summary: Total the differences of a stocktake
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/StocktakeTotals' } } }
        default: { $ref: '#/components/responses/Error' }
  /stocktakes/{id}/lines:
    get:
      operationId: listStocktakeLines
      summary: List the lines of a stocktake by style code, colour and size
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { name: result, in: query, schema: { $ref: '#/components/schemas/CountResult' } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of lines.
          content: { application/json: { schema: { $ref: '#/components/schemas/StocktakeLineList' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: recordCounts
      summary: Record counts
      description: >
        The latest `counted_at` of a variant wins. A variant that has joined the stocktake's scope
        since the start gets a line. A refusal names each failing `variant_id` as `line_id`:
        `invalid_state` is for a variant outside the scope, or a new count after the close.
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RecordCountsRequest' } }
      responses:
        '200':
          description: The stocktake.
          content: { application/json: { schema: { $ref: '#/components/schemas/Stocktake' } } }
        default: { $ref: '#/components/responses/Error' }
  /stocktakes/{id}/counts:
    get:
      operationId: listCountChanges
      summary: List the counts that a device has not seen yet
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - name: after
          in: query
          description: The `last_change_number` of the previous response.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: A page of counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/CountChanges' } } }
        default: { $ref: '#/components/responses/Error' }
  /stocktakes/{id}/zero-uncounted:
    post:
      operationId: zeroUncountedLines
      summary: Record a count of 0 on every blank line
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The stocktake.
          content: { application/json: { schema: { $ref: '#/components/schemas/Stocktake' } } }
        default: { $ref: '#/components/responses/Error' }
  /stocktakes/{id}/post:
    post:
      operationId: postStocktake
      summary: Move the stock by the difference of each counted line
      description: >
        A repeat changes nothing.
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The stocktake.
          content: { application/json: { schema: { $ref: '#/components/schemas/Stocktake' } } }
        default: { $ref: '#/components/responses/Error' }
  /stocktakes/{id}/cancel:
    post:
      operationId: cancelStocktake
      summary: Close a stocktake without changing the stock
      tags: [stocktakes]
      x-access: [stocktake]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The stocktake.
          content: { application/json: { schema: { $ref: '#/components/schemas/Stocktake' } } }
        default: { $ref: '#/components/responses/Error' }

  # Reports
  /reports/daily:
    get:
      operationId: getDailyReport
      summary: Report one day's sales and money
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - { name: date, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: The figures for that calendar date in each store's time zone.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/summary:
    get:
      operationId: getRangeReport
      summary: Report the sales and money of a date range
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
      responses:
        '200':
          description: The figures for the range, which includes both dates.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/trend:
    get:
      operationId: getSalesTrend
      summary: Report net sales for each day or month of a range
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - { name: interval, in: query, schema: { $ref: '#/components/schemas/TrendInterval' } }
      responses:
        '200':
          description: One point for each interval, oldest first, and at most 400.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalesTrend' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/best-sellers:
    get:
      operationId: listBestSellers
      summary: Rank products by units sold, then by revenue
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The products with net sales in the range.
          content: { application/json: { schema: { $ref: '#/components/schemas/BestSellerList' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/variants:
    get:
      operationId: getVariantSales
      summary: Report one product's units sold by colour and size
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - { name: product, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The variants that were sold or returned in the range.
          content: { application/json: { schema: { $ref: '#/components/schemas/VariantSalesReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/customers:
    get:
      operationId: listCustomerSales
      summary: Rank customers by net sales
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One item for each customer, and one for all walk-in orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerSalesList' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/clerks:
    get:
      operationId: getClerkSales
      summary: Report each member's sales, price cuts, discounts, refunds and voids
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
      responses:
        '200':
          description: The members who did any of these in the range, highest sales first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClerkSalesReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/stock-value:
    get:
      operationId: getStockValue
      summary: Report current stock and its value at cost
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
      responses:
        '200':
          description: The totals. Stock in transit counts in them when `store` is absent.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockValueReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/negative-stock:
    get:
      operationId: listNegativeStock
      summary: List the stock levels below zero
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The levels, lowest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/NegativeStockList' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/slow-stock:
    get:
      operationId: listSlowStock
      summary: List products that are in stock and have not sold lately
      tags: [reports]
      x-access: [view_reports]
      parameters:
        - $ref: '#/components/parameters/OptionalStore'
        - { name: day_count, in: query, required: true, schema: { type: integer, minimum: 1, maximum: 3660 } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The products with no sale in the last `day_count` days, most stock first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlowStockList' } } }
        default: { $ref: '#/components/responses/Error' }

  # Credentials
  /auth/reset-code:
    post:
      operationId: sendResetCode
      summary: Mail a password reset code
      tags: [accounts]
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SendResetCodeRequest' } } }
      responses:
        '204':
          description: The same whether or not the account exists or has an e-mail address.
        default: { $ref: '#/components/responses/Error' }
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a new password with a reset code, revoking every earlier token
      tags: [accounts]
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResetPasswordRequest' } } }
      responses:
        '200':
          description: A new session. A wrong code and an unknown account both give 400.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    post:
      operationId: changePassword
      summary: Change the caller's password, revoking their other sessions
      tags: [accounts]
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } } }
      responses:
        '204':
          description: The password has changed.
        default: { $ref: '#/components/responses/Error' }
  /me/recovery-email:
    put:
      operationId: setRecoveryEmail
      summary: Set the address to which reset codes are sent
      tags: [accounts]
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SetRecoveryEmailRequest' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/delete:
    post:
      operationId: deleteAccount
      summary: Anonymize the caller's account and, for an owner, delete the business
      tags: [accounts]
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeleteAccountRequest' } } }
      responses:
        '204':
          description: The account is gone. An owner gets 409 without `delete_business`.
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/reset-code:
    post:
      operationId: issueResetCode
      summary: Issue a password reset code for an active member
      tags: [staff]
      x-access: owner
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '201':
          description: The code, which replaces any earlier one.
          content: { application/json: { schema: { $ref: '#/components/schemas/IssuedResetCode' } } }
        default: { $ref: '#/components/responses/Error' }

  # Data
  /product-imports:
    post:
      operationId: importProducts
      summary: Preview or import products and opening stock from a CSV or XLSX file
      description: >-
        Products are matched by code, so a repeat changes nothing. Quantities need `stocktake` and
        costs need `view_cost`. A refusal of the whole file names its cause in `details[0].field`:
        `file.format`, `file.encoding`, `file.size`, `file.row_count`, `file.column_count`,
        `file.variant_count`, `file.content` (no rows) or `file.rows[N]` (an unclosed quote in row N).
      tags: [data]
      x-access: [edit_products]
      x-max-body-bytes: 21037056
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ProductImportUpload' } } }
      responses:
        '200':
          description: The preview of a dry run.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductImport' } } }
        '201':
          description: What was imported.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductImport' } } }
        default: { $ref: '#/components/responses/Error' }
  /customer-imports:
    post:
      operationId: importCustomers
      summary: Preview or import customers and opening balances from a CSV or XLSX file
      description: >-
        Customers are matched by phone number and name, so a repeat changes nothing. Balances and
        credit limits need the owner or manager role. A file is refused as in `/product-imports`.
      tags: [data]
      x-access: [edit_products]
      x-max-body-bytes: 21037056
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/CustomerImportUpload' } } }
      responses:
        '200':
          description: The preview of a dry run.
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerImport' } } }
        '201':
          description: What was imported.
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerImport' } } }
        default: { $ref: '#/components/responses/Error' }
  /import-templates:
    get:
      operationId: getImportTemplate
      summary: Download an empty XLSX file to fill in, with an example on its second sheet
      tags: [data]
      x-access: [edit_products]
      parameters:
        - { name: kind, in: query, required: true, schema: { type: string, enum: [products, customers] } }
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /exports:
    get:
      operationId: exportData
      summary: Download one kind of data as XLSX
      description: >-
        The dates apply to orders, the cash journal and expenses. Customers belong to the business,
        so every store gives the same list. Costs are absent without `view_cost`.
      tags: [data]
      x-access: [view_reports]
      parameters:
        - name: kind
          in: query
          required: true
          schema: { type: string, enum: [products, customers, orders, cash_journal, expenses] }
        - $ref: '#/components/parameters/Store'
        - $ref: '#/components/parameters/OptionalStartDate'
        - $ref: '#/components/parameters/OptionalEndDate'
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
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

    # Accounts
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

    # Staff
    StaffRole: { type: string, enum: [manager, clerk] }
    MemberName:
      type: object
      required: [id, name, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        active: { type: boolean }
    MemberNameList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberName' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    StaffMember:
      type: object
      required:
        - id
        - business_id
        - user_id
        - name
        - login_identifier
        - role
        - store_ids
        - permissions
        - active
        - is_editable
        - last_synced_at
      properties:
        id: { type: string, format: uuid }
        business_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        name: { type: string }
        login_identifier: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        store_ids: { type: array, items: { type: string, format: uuid } }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        active: { type: boolean }
        is_editable: { type: boolean, description: Whether the caller may edit this member. }
        last_synced_at:
          description: The time of the member's latest request, to within a minute.
          type: string
          format: date-time
    StaffMemberList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    UpdateStaffMemberRequest:
      type: object
      properties:
        role: { $ref: '#/components/schemas/StaffRole' }
        store_ids:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items: { type: string, format: uuid }
        permissions:
          type: array
          maxItems: 9
          uniqueItems: true
          items: { $ref: '#/components/schemas/Permission' }
        active: { type: boolean }
    CreateInviteRequest:
      type: object
      required: [login_identifier, role, store_ids]
      properties:
        login_identifier: { type: string, minLength: 1, maxLength: 254 }
        region: { $ref: '#/components/schemas/Region' }
        language: { $ref: '#/components/schemas/Language' }
        role: { $ref: '#/components/schemas/StaffRole' }
        store_ids:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items: { type: string, format: uuid }
        permissions:
          description: Defaults to all but `manage_staff` for a manager, and none for a clerk.
          type: array
          maxItems: 9
          uniqueItems: true
          items: { $ref: '#/components/schemas/Permission' }
    Invite:
      type: object
      required: [id, login_identifier, role, store_ids, permissions, expires_at, is_expired]
      properties:
        id: { type: string, format: uuid }
        login_identifier: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        store_ids: { type: array, items: { type: string, format: uuid } }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        expires_at: { type: string, format: date-time }
        is_expired: { type: boolean, description: Also true after 5 failed attempts. }
        invite_code: { type: string }
    InviteList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    AcceptInviteRequest:
      type: object
      required: [invite_code]
      properties:
        invite_code: { type: string, minLength: 1, maxLength: 40 }

    # Audit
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

    # Catalog
    Product:
      type: object
      required:
        - id
        - code
        - name
        - category
        - retail_price
        - wholesale_price
        - colors
        - sizes
        - variants
        - photo_paths
        - thumbnail_paths
        - archived
        - created_at
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        category: { type: string }
        cost: { $ref: '#/components/schemas/Money' }
        retail_price: { $ref: '#/components/schemas/Money' }
        wholesale_price: { $ref: '#/components/schemas/Money' }
        colors: { type: array, items: { type: string } }
        sizes: { type: array, items: { type: string } }
        variants:
          description: By colour and then by size, in the entered order. Archived variants come last.
          type: array
          items: { $ref: '#/components/schemas/Variant' }
        photo_paths: { type: array, items: { type: string }, description: The first is the cover. }
        thumbnail_paths: { type: array, items: { type: string } }
        archived: { type: boolean }
        created_at: { type: string, format: date-time }
        stock_qty: { type: integer, description: Only in `GET /products`. }
        units_sold:
          description: Only in `GET /products`. The last 7 days, net of returns.
          type: integer
    Variant:
      type: object
      required: [id, color, size, reorder_point, archived]
      properties:
        id: { type: string, format: uuid }
        color: { type: string, description: Empty when the product has no colours. }
        size: { type: string, description: Empty when the product has no sizes. }
        barcode: { type: string }
        reorder_point: { type: integer }
        archived: { type: boolean }
    ProductCode: { type: string, minLength: 1, maxLength: 64 }
    ProductName: { type: string, minLength: 1, maxLength: 200 }
    ProductCategory: { type: string, maxLength: 100 }
    OptionName: { type: string, minLength: 1, maxLength: 100, description: A colour or a size. }
    OptionNames: { type: array, maxItems: 2500, items: { $ref: '#/components/schemas/OptionName' } }
    ReorderPoint: { type: integer, minimum: 0, maximum: 1000000 }
    VariantSettings:
      description: Changes to the variant with this colour and size. A blank barcode clears it.
      type: object
      required: [color, size]
      properties:
        color: { type: string, maxLength: 100 }
        size: { type: string, maxLength: 100 }
        barcode: { type: string, maxLength: 64 }
        reorder_point: { $ref: '#/components/schemas/ReorderPoint' }
    OpeningStock:
      type: object
      required: [store_id, lines]
      properties:
        store_id: { type: string, format: uuid }
        lines: { type: array, minItems: 1, maxItems: 2500, items: { $ref: '#/components/schemas/OpeningStockLine' } }
    OpeningStockLine:
      type: object
      required: [color, size, qty]
      properties:
        color: { type: string, maxLength: 100 }
        size: { type: string, maxLength: 100 }
        qty: { $ref: '#/components/schemas/Quantity' }
    CreateProductRequest:
      description: >-
        `wholesale_price` defaults to `retail_price`. `cost` is ignored without view_cost.
        `reorder_point` applies to every variant, and `variants` overrides it.
      type: object
      required: [code, name, retail_price, colors, sizes]
      properties:
        client_uuid: { type: string, format: uuid }
        code: { $ref: '#/components/schemas/ProductCode' }
        name: { $ref: '#/components/schemas/ProductName' }
        category: { $ref: '#/components/schemas/ProductCategory' }
        cost: { $ref: '#/components/schemas/Price' }
        retail_price: { $ref: '#/components/schemas/Price' }
        wholesale_price: { $ref: '#/components/schemas/Price' }
        colors: { $ref: '#/components/schemas/OptionNames' }
        sizes: { $ref: '#/components/schemas/OptionNames' }
        reorder_point: { $ref: '#/components/schemas/ReorderPoint' }
        variants: { type: array, maxItems: 2500, items: { $ref: '#/components/schemas/VariantSettings' } }
        opening_stock: { $ref: '#/components/schemas/OpeningStock' }
    OptionRename:
      type: object
      required: [old_name, new_name]
      properties:
        old_name: { $ref: '#/components/schemas/OptionName' }
        new_name: { $ref: '#/components/schemas/OptionName' }
    OptionRenames: { type: array, maxItems: 2500, items: { $ref: '#/components/schemas/OptionRename' } }
    UpdateProductRequest:
      description: >-
        `colors`, `sizes` and `variants` use the names after the renames. Leaving out a colour or
        size that holds stock gives `invalid_state`. `cost` is ignored without view_cost.
        `photo_paths` reorders the product's photos and deletes those that it leaves out.
      type: object
      properties:
        client_uuid: { type: string, format: uuid }
        code: { $ref: '#/components/schemas/ProductCode' }
        name: { $ref: '#/components/schemas/ProductName' }
        category: { $ref: '#/components/schemas/ProductCategory' }
        cost: { $ref: '#/components/schemas/Price' }
        retail_price: { $ref: '#/components/schemas/Price' }
        wholesale_price: { $ref: '#/components/schemas/Price' }
        colors: { $ref: '#/components/schemas/OptionNames' }
        sizes: { $ref: '#/components/schemas/OptionNames' }
        color_renames: { $ref: '#/components/schemas/OptionRenames' }
        size_renames: { $ref: '#/components/schemas/OptionRenames' }
        reorder_point: { $ref: '#/components/schemas/ReorderPoint' }
        variants: { type: array, maxItems: 2500, items: { $ref: '#/components/schemas/VariantSettings' } }
        photo_paths: { type: array, maxItems: 10, uniqueItems: true, items: { type: string, maxLength: 100 } }
        archived: { type: boolean }
    ProductDeletion:
      type: object
      required: [id, archived]
      properties:
        id: { type: string, format: uuid }
        archived: { type: boolean, description: The product was archived instead of deleted. }
    ProductSort: { type: string, enum: [newest, stock, sales] }
    ProductList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ProductSales:
      type: object
      required: [product_id, units_sold]
      properties:
        product_id: { type: string, format: uuid }
        units_sold: { type: integer }
    ProductSalesList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProductSales' } }
    VariantStock:
      type: object
      required: [store_id, variant_id, qty, in_transit_qty, on_order_qty]
      properties:
        store_id: { type: string, format: uuid }
        variant_id: { type: string, format: uuid }
        qty: { type: integer }
        in_transit_qty: { type: integer, description: Sent to this store and not yet received. }
        on_order_qty: { type: integer, description: Ordered from suppliers and not yet received. }
    ProductStock:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VariantStock' } }
    StockHistoryEntry:
      type: object
      required: [ref_type, ref_id, reason, note, variant_ids, delta, remaining_qty, occurred_at, created_by_name]
      properties:
        ref_type: { $ref: '#/components/schemas/DocumentType' }
        ref_id: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/StockMoveReason' }
        note: { type: string, description: The AdjustmentReason of an adjustment. }
        document_number: { type: string }
        counterparty_name: { type: string, description: 'The customer, the supplier or the other store.' }
        variant_ids: { type: array, items: { type: string, format: uuid } }
        delta: { type: integer }
        remaining_qty: { type: integer, description: 'The stock of the product, or of `variant`, after this entry.' }
        occurred_at: { type: string, format: date-time }
        created_by_name: { type: string }
    StockHistory:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockHistoryEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PhotoUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ProductChanges:
      type: object
      required: [items, deleted_ids, next_cursor, has_more, is_reset]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        deleted_ids: { type: array, items: { type: string, format: uuid } }
        next_cursor: { type: string }
        has_more: { type: boolean }
        is_reset: { type: boolean, description: This page starts a full copy. }
    StockLevel:
      type: object
      required: [variant_id, product_id, qty]
      properties:
        variant_id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        qty: { type: integer }
    StockLevelList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockLevel' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    StockLevelChanges:
      type: object
      required: [items, deleted_ids, next_cursor, has_more, is_reset]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockLevel' } }
        deleted_ids: { type: array, items: { type: string, format: uuid } }
        next_cursor: { type: string }
        has_more: { type: boolean }
        is_reset: { type: boolean, description: This page starts a full copy. }
    StockMove:
      type: object
      required: [id, store_id, product_id, variant_id, delta, reason, ref_type, ref_id, note, occurred_at, created_at, created_by]
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        variant_id: { type: string, format: uuid }
        delta: { type: integer }
        reason: { $ref: '#/components/schemas/StockMoveReason' }
        ref_type: { $ref: '#/components/schemas/DocumentType' }
        ref_id: { type: string, format: uuid }
        note: { type: string, description: The AdjustmentReason of an adjustment. }
        occurred_at: { type: string, format: date-time }
        created_at: { type: string, format: date-time }
        created_by: { type: string, format: uuid }
    StockMoveList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockMove' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    AdjustmentReason:
      description: >-
        `opening_stock` and `found` take positive deltas, `damaged` and `lost` negative ones, and
        `adjustment` either.
      type: string
      enum: [opening_stock, damaged, lost, found, adjustment]
    CreateStockAdjustmentRequest:
      type: object
      required: [client_uuid, store_id, reason, lines]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/AdjustmentReason' }
        occurred_at:
          description: Backdates `opening_stock` to when the shop's records begin. Owner only.
          type: string
          format: date-time
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=ID
          items: { $ref: '#/components/schemas/StockAdjustmentLine' }
    StockAdjustmentLine:
      type: object
      required: [id, variant_id, delta]
      properties:
        id: { type: string, format: uuid }
        variant_id: { type: string, format: uuid }
        delta: { type: integer, minimum: -1000000, maximum: 1000000, x-binding: ne=0 }
    StockAdjustment:
      type: object
      required: [id, items]
      properties:
        id: { type: string, format: uuid }
        items: { type: array, items: { $ref: '#/components/schemas/StockMove' } }

    # Customers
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

    # Sales
    OrderStatus: { type: string, enum: [open, paid, voided] }
    PaymentKind: { type: string, enum: [sale, debt, write_off] }
    OrderLineRequest:
      type: object
      required: [id, variant_id, qty, unit_price]
      properties:
        id: { type: string, format: uuid }
        variant_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        unit_price: { $ref: '#/components/schemas/Price' }
    OrderPaymentRequest:
      description: >-
        A payment of 0 is ignored.
      type: object
      required: [amount, method]
      properties:
        amount: { $ref: '#/components/schemas/Amount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
    CreateOrderRequest:
      type: object
      required: [client_uuid, store_id, tier, lines, payments]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        tier: { $ref: '#/components/schemas/Tier' }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=ID
          items: { $ref: '#/components/schemas/OrderLineRequest' }
        discount: { $ref: '#/components/schemas/Amount' }
        payments:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/OrderPaymentRequest' }
        note: { type: string, maxLength: 1000 }
        sold_at: { type: string, format: date-time }
    AddOrderPaymentRequest:
      type: object
      required: [client_uuid, amount, method]
      properties:
        client_uuid: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
    ReturnLineRequest:
      type: object
      required: [line_id, qty]
      properties:
        line_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
    PreviewReturnRequest:
      description: >-
        `exchange_total` is the total of an exchange's new order.
      type: object
      required: [lines]
      properties:
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=LineID
          items: { $ref: '#/components/schemas/ReturnLineRequest' }
        exchange_total: { $ref: '#/components/schemas/Amount' }
    CreateReturnRequest:
      description: >-
        `refund_method` defaults to the method that was paid.
      type: object
      required: [client_uuid, lines]
      properties:
        client_uuid: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=LineID
          items: { $ref: '#/components/schemas/ReturnLineRequest' }
        refund_method: { $ref: '#/components/schemas/PaymentMethod' }
    CreateExchangeRequest:
      type: object
      required: [client_uuid, return_lines, lines, payments]
      properties:
        client_uuid: { type: string, format: uuid }
        return_lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=LineID
          items: { $ref: '#/components/schemas/ReturnLineRequest' }
        refund_method: { $ref: '#/components/schemas/PaymentMethod' }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=ID
          items: { $ref: '#/components/schemas/OrderLineRequest' }
        discount: { $ref: '#/components/schemas/Amount' }
        payments:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/OrderPaymentRequest' }
        note: { type: string, maxLength: 1000 }
    VoidOrderRequest:
      type: object
      properties:
        reason: { type: string, maxLength: 1000 }
        restock: { type: boolean, description: 'When false, variants counted since the sale stay as counted.' }
    VoidPaymentRequest:
      type: object
      properties:
        reason: { type: string, maxLength: 1000 }
    CreateDebtPaymentRequest:
      type: object
      required: [client_uuid, store_id, amount, method]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string, maxLength: 1000 }
        paid_at: { type: string, format: date-time }
    CreateWriteOffRequest:
      type: object
      required: [client_uuid, amount]
      properties:
        client_uuid: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        note: { type: string, maxLength: 1000 }
    OrderSummary:
      type: object
      required:
        - id
        - number
        - client_uuid
        - store_id
        - customer_id
        - status
        - total
        - paid
        - amount_owed
        - unit_count
        - clerk_id
        - sold_at
        - sold_date
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid, nullable: true }
        customer_name: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        total: { $ref: '#/components/schemas/Money' }
        paid: { $ref: '#/components/schemas/Money' }
        amount_owed: { $ref: '#/components/schemas/Money' }
        unit_count: { type: integer }
        clerk_id: { type: string, format: uuid }
        sold_at: { type: string, format: date-time }
        sold_date: { type: string, format: date, description: The date of sold_at in the store. }
    Order:
      description: >-
        The totals and `unit_count` are net of returns. A voided order keeps its total, and has
        nothing paid or owed. `previous_balance` and `new_balance` are the customer's balance
        around the sale, and `customer_balance` is the current one.
      type: object
      required:
        - id
        - number
        - client_uuid
        - store_id
        - customer_id
        - status
        - total
        - paid
        - amount_owed
        - unit_count
        - clerk_id
        - sold_at
        - sold_date
        - tier
        - subtotal
        - discount
        - note
        - clerk_name
        - created_at
        - lines
        - payments
        - returns
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid, nullable: true }
        customer_name: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        total: { $ref: '#/components/schemas/Money' }
        paid: { $ref: '#/components/schemas/Money' }
        amount_owed: { $ref: '#/components/schemas/Money' }
        unit_count: { type: integer }
        clerk_id: { type: string, format: uuid }
        sold_at: { type: string, format: date-time }
        sold_date: { type: string, format: date, description: The date of sold_at in the store. }
        tier: { $ref: '#/components/schemas/Tier' }
        subtotal: { $ref: '#/components/schemas/Money' }
        discount: { $ref: '#/components/schemas/Money' }
        note: { type: string }
        clerk_name: { type: string }
        created_at: { type: string, format: date-time }
        customer_balance: { $ref: '#/components/schemas/Money' }
        previous_balance: { $ref: '#/components/schemas/Money' }
        new_balance: { $ref: '#/components/schemas/Money' }
        lines: { type: array, items: { $ref: '#/components/schemas/OrderLine' } }
        payments: { type: array, items: { $ref: '#/components/schemas/OrderPayment' } }
        returns: { type: array, items: { $ref: '#/components/schemas/OrderReturn' } }
        void: { $ref: '#/components/schemas/OrderVoid' }
    OrderLine:
      description: >-
        `amount` is qty × unit_price less `discount`, the line's share of the order's discount.
        All three of `qty`, `discount` and `amount` are negative on a return line.
      type: object
      required:
        - id
        - product_id
        - product_code
        - product_name
        - variant_id
        - color
        - size
        - qty
        - returned_qty
        - unit_price
        - tier_price
        - discount
        - amount
        - occurred_at
      properties:
        id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        product_code: { type: string }
        product_name: { type: string }
        variant_id: { type: string, format: uuid }
        color: { type: string }
        size: { type: string }
        qty: { type: integer }
        returned_qty: { type: integer }
        unit_price: { $ref: '#/components/schemas/Money' }
        tier_price: { $ref: '#/components/schemas/Money' }
        unit_cost: { $ref: '#/components/schemas/Money' }
        discount: { $ref: '#/components/schemas/Money' }
        amount: { $ref: '#/components/schemas/Money' }
        returned_line_id: { type: string, format: uuid }
        return_id: { type: string, format: uuid }
        occurred_at: { type: string, format: date-time }
    OrderPayment:
      description: >-
        `amount` is what the payment put on this order, before any refund.
      type: object
      required: [id, kind, amount, is_credit, voided, is_voidable, paid_at, created_by_name]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PaymentKind' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        amount: { $ref: '#/components/schemas/Money' }
        is_credit: { type: boolean, description: 'It was taken for another order, and moved here by a return.' }
        voided: { type: boolean }
        is_voidable: { type: boolean }
        paid_at: { type: string, format: date-time }
        created_by_name: { type: string }
    OrderReturn:
      type: object
      required:
        - id
        - amount
        - other_debt_reduction
        - exchange_credit
        - refund_amount
        - refund_method
        - occurred_at
        - created_by_name
      properties:
        id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/Money' }
        other_debt_reduction: { $ref: '#/components/schemas/Money' }
        exchange_credit: { $ref: '#/components/schemas/Money' }
        exchange_order_id: { type: string, format: uuid }
        refund_amount: { $ref: '#/components/schemas/Money' }
        refund_method: { $ref: '#/components/schemas/PaymentMethod' }
        occurred_at: { type: string, format: date-time }
        created_by_name: { type: string }
    Refund:
      type: object
      required: [method, amount]
      properties:
        method: { $ref: '#/components/schemas/PaymentMethod' }
        amount: { $ref: '#/components/schemas/Money' }
    OrderVoid:
      type: object
      required: [reason, refunds, occurred_at, created_by_name]
      properties:
        reason: { type: string }
        refunds: { type: array, items: { $ref: '#/components/schemas/Refund' } }
        occurred_at: { type: string, format: date-time }
        created_by_name: { type: string }
    OrderDayTotal:
      description: >-
        The non-voided orders of one date that match the filters, on any page.
      type: object
      required: [date, order_count, total]
      properties:
        date: { type: string, format: date }
        order_count: { type: integer }
        total: { $ref: '#/components/schemas/Money' }
    OrderPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OrderSummary' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        day_totals:
          description: For the dates on this page. Absent without view_reports.
          type: array
          items: { $ref: '#/components/schemas/OrderDayTotal' }
    ReturnPreview:
      description: >-
        `amount` is the value of the returned units. The five amounts after it add up to it, and
        are applied in that order. `refund_method` is the default.
      type: object
      required:
        - amount
        - owed_reduction
        - write_off_reduction
        - other_debt_reduction
        - exchange_credit
        - refund_amount
        - refund_method
        - is_permitted
      properties:
        amount: { $ref: '#/components/schemas/Money' }
        owed_reduction: { $ref: '#/components/schemas/Money' }
        write_off_reduction: { $ref: '#/components/schemas/Money' }
        other_debt_reduction: { $ref: '#/components/schemas/Money' }
        exchange_credit: { $ref: '#/components/schemas/Money' }
        refund_amount: { $ref: '#/components/schemas/Money' }
        refund_method: { $ref: '#/components/schemas/PaymentMethod' }
        is_permitted: { type: boolean, description: 'False when the refund needs void_order.' }
    VoidPreview:
      type: object
      required: [unit_count, owed_reduction, other_debt_reduction, refunds, is_counted_since_sale]
      properties:
        unit_count: { type: integer }
        owed_reduction: { $ref: '#/components/schemas/Money' }
        other_debt_reduction: { $ref: '#/components/schemas/Money' }
        refunds: { type: array, items: { $ref: '#/components/schemas/Refund' } }
        is_counted_since_sale: { type: boolean }
    LastPrice:
      type: object
      required: [product_id, unit_price, sold_at]
      properties:
        product_id: { type: string, format: uuid }
        unit_price: { $ref: '#/components/schemas/Money' }
        sold_at: { type: string, format: date-time }
    LastPriceList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LastPrice' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PaymentAllocation:
      description: >-
        Without `order_id`, the amount settles the opening balance.
      type: object
      required: [amount]
      properties:
        order_id: { type: string, format: uuid }
        order_number: { type: string }
        amount: { $ref: '#/components/schemas/Money' }
    Payment:
      description: >-
        A write-off has no store or method. A debt payment and a write-off have the customer's
        balance before and after. `allocations` is what the payment settles now. `is_voidable`
        says whether this member can void it now.
      type: object
      required:
        - id
        - kind
        - amount
        - note
        - allocations
        - voided
        - void_reason
        - is_voidable
        - paid_at
        - created_at
        - created_by
        - created_by_name
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PaymentKind' }
        store_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        customer_name: { type: string }
        order_id: { type: string, format: uuid }
        order_number: { type: string }
        amount: { $ref: '#/components/schemas/Money' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string }
        previous_balance: { $ref: '#/components/schemas/Money' }
        new_balance: { $ref: '#/components/schemas/Money' }
        allocations: { type: array, items: { $ref: '#/components/schemas/PaymentAllocation' } }
        voided: { type: boolean }
        voided_at: { type: string, format: date-time }
        void_reason: { type: string }
        is_voidable: { type: boolean }
        paid_at: { type: string, format: date-time }
        created_at: { type: string, format: date-time }
        created_by: { type: string, format: uuid }
        created_by_name: { type: string }
    PaymentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # Statements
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

    # Expenses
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

    # Cash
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

    # Purchasing
    Supplier:
      description: The amounts need `view_cost`. A negative balance is credit with the supplier.
      type: object
      required: [id, business_id, name, note, created_at]
      properties:
        id: { type: string, format: uuid }
        business_id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        note: { type: string }
        opening_balance: { $ref: '#/components/schemas/Money' }
        balance: { $ref: '#/components/schemas/Money' }
        created_at: { type: string, format: date-time }
    SupplierList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Supplier' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CreateSupplierRequest:
      type: object
      required: [name]
      properties:
        client_uuid: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        phone: { type: string, maxLength: 40 }
        note: { type: string, maxLength: 500 }
        opening_balance: { $ref: '#/components/schemas/Amount' }
    UpdateSupplierRequest:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        phone: { type: string, maxLength: 40 }
        note: { type: string, maxLength: 500 }
        opening_balance: { $ref: '#/components/schemas/Amount' }
    SupplierEntryKind: { type: string, enum: [receipt, return, payment] }
    SupplierEntry:
      description: A positive `amount`, which needs `view_cost`, raises the debt to the supplier.
      type: object
      required: [id, store_id, kind, unit_count, note, occurred_at, created_by_name]
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SupplierEntryKind' }
        amount: { $ref: '#/components/schemas/Money' }
        unit_count: { type: integer }
        po_id: { type: string, format: uuid }
        purchase_number: { type: string }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string }
        occurred_at: { type: string, format: date-time }
        created_by_name: { type: string }
    SupplierEntryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SupplierEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CreateSupplierPaymentRequest:
      type: object
      required: [client_uuid, store_id, amount, method]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string, maxLength: 500 }
    SupplierPayment:
      type: object
      required: [id, supplier_id, store_id, amount, method, note, created_at]
      properties:
        id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/Money' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { type: string }
        created_at: { type: string, format: date-time }
    PurchaseStatus: { type: string, enum: [draft, ordered, partial, received, cancelled] }
    InitialPurchaseStatus: { type: string, enum: [draft, ordered, received] }
    PurchaseSummary:
      description: The `total` needs `view_cost`. It values the ordered units, or the received ones once received.
      type: object
      required:
        - id
        - number
        - store_id
        - supplier_id
        - supplier_name
        - status
        - created_at
        - qty_ordered
        - qty_received
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        store_id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        supplier_name: { type: string }
        status: { $ref: '#/components/schemas/PurchaseStatus' }
        created_at: { type: string, format: date-time }
        qty_ordered: { type: integer }
        qty_received: { type: integer }
        total: { $ref: '#/components/schemas/Money' }
    PurchaseList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PurchaseSummary' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Purchase:
      description: A PurchaseSummary with its lines, and its receipts and returns, newest first.
      type: object
      required:
        - id
        - number
        - store_id
        - supplier_id
        - supplier_name
        - status
        - created_at
        - qty_ordered
        - qty_received
        - qty_returned
        - note
        - created_by_name
        - lines
        - entries
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        store_id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        supplier_name: { type: string }
        status: { $ref: '#/components/schemas/PurchaseStatus' }
        created_at: { type: string, format: date-time }
        qty_ordered: { type: integer }
        qty_received: { type: integer }
        total: { $ref: '#/components/schemas/Money' }
        qty_returned: { type: integer }
        returned_amount: { $ref: '#/components/schemas/Money' }
        note: { type: string }
        ordered_at: { type: string, format: date-time }
        created_by_name: { type: string }
        lines: { type: array, items: { $ref: '#/components/schemas/PurchaseLine' } }
        entries: { type: array, items: { $ref: '#/components/schemas/SupplierEntry' } }
    PurchaseLine:
      type: object
      required:
        - id
        - po_id
        - product_id
        - product_code
        - product_name
        - variant_id
        - color
        - size
        - qty_ordered
        - qty_received
        - qty_returned
      properties:
        id: { type: string, format: uuid }
        po_id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        product_code: { type: string }
        product_name: { type: string }
        variant_id: { type: string, format: uuid }
        color: { type: string }
        size: { type: string }
        qty_ordered: { type: integer }
        qty_received: { type: integer }
        qty_returned: { type: integer }
        unit_cost: { $ref: '#/components/schemas/Money' }
    PurchaseLineRequest:
      description: Without `unit_cost`, a new line takes the product's cost and an existing line keeps its own.
      type: object
      required: [id, variant_id, qty_ordered]
      properties:
        id: { type: string, format: uuid }
        variant_id: { type: string, format: uuid }
        qty_ordered: { $ref: '#/components/schemas/Quantity' }
        unit_cost: { $ref: '#/components/schemas/Price' }
    CreatePurchaseRequest:
      type: object
      required: [store_id, supplier_id, lines]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=ID
          items: { $ref: '#/components/schemas/PurchaseLineRequest' }
        note: { type: string, maxLength: 500 }
        status: { $ref: '#/components/schemas/InitialPurchaseStatus' }
        update_cost: { type: boolean }
    UpdatePurchaseRequest:
      type: object
      properties:
        supplier_id: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=ID
          items: { $ref: '#/components/schemas/PurchaseLineRequest' }
        note: { type: string, maxLength: 500 }
    PurchaseLineQuantity:
      type: object
      required: [line_id, qty]
      properties:
        line_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
    ReceivePurchaseRequest:
      type: object
      required: [client_uuid, lines]
      properties:
        client_uuid: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=LineID
          items: { $ref: '#/components/schemas/PurchaseLineQuantity' }
        update_cost: { type: boolean }
    ReturnPurchaseRequest:
      type: object
      required: [client_uuid, lines]
      properties:
        client_uuid: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          x-binding: unique=LineID
          items: { $ref: '#/components/schemas/PurchaseLineQuantity' }
        note: { type: string, maxLength: 500 }
    ListProductCostsRequest:
      type: object
      required: [product_ids]
      properties:
        product_ids: { type: array, minItems: 1, maxItems: 2500, items: { type: string, format: uuid } }
    ProductCost:
      type: object
      required: [product_id, cost]
      properties:
        product_id: { type: string, format: uuid }
        cost: { $ref: '#/components/schemas/Money' }
    ProductCostList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProductCost' } }
    CostOfferLine:
      type: object
      required: [variant_id, qty, unit_cost]
      properties:
        variant_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        unit_cost: { $ref: '#/components/schemas/Price' }
    ListCostOffersRequest:
      type: object
      required: [lines]
      properties:
        lines:
          type: array
          minItems: 1
          maxItems: 2500
          items: { $ref: '#/components/schemas/CostOfferLine' }
    CostOffer:
      type: object
      required: [product_id, product_code, product_name, current_cost, received_cost, average_cost]
      properties:
        product_id: { type: string, format: uuid }
        product_code: { type: string }
        product_name: { type: string }
        current_cost: { $ref: '#/components/schemas/Money' }
        received_cost: { $ref: '#/components/schemas/Money' }
        average_cost: { $ref: '#/components/schemas/Money' }
    CostOfferList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CostOffer' } }
    RestockVariant:
      type: object
      required:
        - variant_id
        - color
        - size
        - qty
        - reorder_point
        - units_sold
        - qty_on_order
        - qty_in_transit
        - suggested_qty
      properties:
        variant_id: { type: string, format: uuid }
        color: { type: string }
        size: { type: string }
        qty: { type: integer }
        reorder_point: { type: integer }
        units_sold: { type: integer, description: Net of returns over the last 30 days. }
        qty_on_order: { type: integer }
        qty_in_transit: { type: integer }
        suggested_qty:
          type: integer
          description: >
            What brings stock, units on order and units in transit up to twice the reorder point,
            or to `units_sold` if that is more.
    RestockSuggestion:
      type: object
      required: [product_id, product_code, product_name, variants]
      properties:
        product_id: { type: string, format: uuid }
        product_code: { type: string }
        product_name: { type: string }
        last_supplier_id: { type: string, format: uuid }
        last_supplier_name: { type: string }
        variants: { type: array, items: { $ref: '#/components/schemas/RestockVariant' } }
    RestockSuggestionList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RestockSuggestion' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    RestockCount:
      type: object
      required: [product_count, variant_count]
      properties:
        product_count: { type: integer }
        variant_count: { type: integer }

    # Transfers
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

    # Stocktakes
    StocktakeStatus: { type: string, enum: [counting, posted, cancelled] }
    StocktakeScope: { type: string, enum: [all, category] }
    CountResult: { type: string, enum: [different, matching, not_counted] }
    Stocktake:
      type: object
      required:
        - id
        - store_id
        - number
        - scope
        - status
        - variant_count
        - counted_count
        - started_at
        - started_by_name
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        number: { type: string }
        scope: { $ref: '#/components/schemas/StocktakeScope' }
        category: { type: string, description: Present when `scope` is `category`. }
        status: { $ref: '#/components/schemas/StocktakeStatus' }
        variant_count: { type: integer }
        counted_count: { type: integer, description: The number of variants that have a count. }
        difference_count: { type: integer, description: Present once posted. }
        started_at: { type: string, format: date-time }
        started_by_name: { type: string }
        closed_at: { type: string, format: date-time }
        closed_by_name: { type: string }
    StocktakeList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Stocktake' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    StocktakeTotals:
      description: >
        `net_value` is the differences at cost, and needs view_cost.
      type: object
      required: [difference_count, matching_count, not_counted_count, missing_qty, extra_qty]
      properties:
        difference_count: { type: integer }
        matching_count: { type: integer }
        not_counted_count: { type: integer }
        missing_qty: { type: integer }
        extra_qty: { type: integer }
        net_value: { $ref: '#/components/schemas/Money' }
    StocktakeLine:
      type: object
      required:
        [stocktake_id, variant_id, product_id, product_code, product_name, color, size, expected, counted]
      properties:
        stocktake_id: { type: string, format: uuid }
        variant_id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        product_code: { type: string }
        product_name: { type: string }
        color: { type: string }
        size: { type: string }
        expected:
          type: integer
          description: The stock at `counted_at`. For a blank line, the stock now or when posted.
        counted: { type: integer, nullable: true }
        counted_at: { type: string, format: date-time }
        delta: { type: integer, description: Absent on a blank line. }
    StocktakeLineList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StocktakeLine' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Count:
      type: object
      required: [variant_id, counted]
      properties:
        variant_id: { type: string, format: uuid }
        counted:
          description: Null clears the count; 0 is a count.
          type: integer
          nullable: true
          minimum: 0
          maximum: 1000000
        counted_at:
          description: A missing or future time becomes now, and one before `started_at` becomes that.
          type: string
          format: date-time
    CountChanges:
      type: object
      required: [items, last_change_number, has_more]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Count' } }
        last_change_number: { type: integer, format: int64 }
        has_more: { type: boolean }
    StartStocktakeRequest:
      type: object
      required: [store_id]
      properties:
        client_uuid: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
        category: { type: string, maxLength: 100, description: Absent or blank means all items. }
    RecordCountsRequest:
      type: object
      required: [lines]
      properties:
        lines:
          type: array
          minItems: 1
          maxItems: 10000
          items: { $ref: '#/components/schemas/Count' }

    # Reports
    AmountsByMethod:
      type: object
      required: [cash, transfer, card, other]
      properties:
        cash: { $ref: '#/components/schemas/Money' }
        transfer: { $ref: '#/components/schemas/Money' }
        card: { $ref: '#/components/schemas/Money' }
        other: { $ref: '#/components/schemas/Money' }
    SalesReport:
      description: Sales are after discount and before returns. `gross_profit` needs view_cost.
      type: object
      required:
        - sales_amount
        - returns_amount
        - net_sales
        - order_count
        - units_sold
        - payments_amount
        - payments_by_method
        - sale_payments_amount
        - debt_payments_amount
        - refunds_amount
        - expenses_amount
        - supplier_payments_amount
        - net_cash
        - net_cash_by_method
      properties:
        sales_amount: { $ref: '#/components/schemas/Money' }
        returns_amount: { $ref: '#/components/schemas/Money' }
        net_sales: { $ref: '#/components/schemas/Money' }
        order_count: { type: integer }
        units_sold: { type: integer }
        gross_profit: { $ref: '#/components/schemas/Money' }
        payments_amount: { $ref: '#/components/schemas/Money' }
        payments_by_method: { $ref: '#/components/schemas/AmountsByMethod' }
        sale_payments_amount: { $ref: '#/components/schemas/Money' }
        debt_payments_amount: { $ref: '#/components/schemas/Money' }
        refunds_amount: { $ref: '#/components/schemas/Money' }
        expenses_amount: { $ref: '#/components/schemas/Money' }
        supplier_payments_amount: { $ref: '#/components/schemas/Money' }
        net_cash: { $ref: '#/components/schemas/Money' }
        net_cash_by_method: { $ref: '#/components/schemas/AmountsByMethod' }
    TrendInterval: { type: string, enum: [day, month], default: day }
    TrendPoint:
      type: object
      required: [start_date, end_date, net_sales]
      properties:
        start_date: { type: string, format: date }
        end_date: { type: string, format: date }
        net_sales: { $ref: '#/components/schemas/Money' }
    SalesTrend:
      type: object
      required: [points]
      properties:
        points: { type: array, items: { $ref: '#/components/schemas/TrendPoint' } }
    BestSeller:
      type: object
      required: [product_id, code, name, units_sold, revenue]
      properties:
        product_id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        units_sold: { type: integer }
        revenue: { $ref: '#/components/schemas/Money' }
    BestSellerList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BestSeller' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    VariantSales:
      type: object
      required: [variant_id, color, size, units_sold, revenue]
      properties:
        variant_id: { type: string, format: uuid }
        color: { type: string }
        size: { type: string }
        units_sold: { type: integer }
        revenue: { $ref: '#/components/schemas/Money' }
    VariantSalesReport:
      type: object
      required: [variants]
      properties:
        variants: { type: array, items: { $ref: '#/components/schemas/VariantSales' } }
    CustomerSales:
      description: "`customer_id` and `name` are absent for walk-in orders."
      type: object
      required: [order_count, units_sold, net_sales]
      properties:
        customer_id: { type: string, format: uuid }
        name: { type: string }
        order_count: { type: integer }
        units_sold: { type: integer }
        net_sales: { $ref: '#/components/schemas/Money' }
    CustomerSalesList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CustomerSales' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ClerkSales:
      description: A return, refund or void counts for the member who made it, on its own day.
      type: object
      required:
        - member_id
        - name
        - order_count
        - sales_amount
        - price_cuts_amount
        - discounts_amount
        - returns_amount
        - refunds_amount
        - void_count
        - voids_amount
      properties:
        member_id: { type: string, format: uuid }
        name: { type: string }
        order_count: { type: integer }
        sales_amount: { $ref: '#/components/schemas/Money' }
        price_cuts_amount: { $ref: '#/components/schemas/Money' }
        discounts_amount: { $ref: '#/components/schemas/Money' }
        returns_amount: { $ref: '#/components/schemas/Money' }
        refunds_amount: { $ref: '#/components/schemas/Money' }
        void_count: { type: integer }
        voids_amount: { $ref: '#/components/schemas/Money' }
    ClerkSalesReport:
      type: object
      required: [clerks]
      properties:
        clerks: { type: array, items: { $ref: '#/components/schemas/ClerkSales' } }
    StockValueReport:
      description: Totals count positive stock only. The values need view_cost.
      type: object
      required: [unit_count, in_transit_unit_count, negative_variant_count, most_stocked_product_ids]
      properties:
        unit_count: { type: integer }
        stock_value: { $ref: '#/components/schemas/Money' }
        in_transit_unit_count: { type: integer }
        in_transit_value: { $ref: '#/components/schemas/Money' }
        negative_variant_count: { type: integer }
        most_stocked_product_ids: { type: array, items: { type: string, format: uuid } }
    NegativeStock:
      type: object
      required: [store_id, product_id, variant_id, code, name, color, size, qty]
      properties:
        store_id: { type: string, format: uuid }
        product_id: { type: string, format: uuid }
        variant_id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        color: { type: string }
        size: { type: string }
        qty: { type: integer }
    NegativeStockList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NegativeStock' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    SlowStock:
      description: "`last_sold_at` is absent for a product that never sold. `stock_value` needs view_cost."
      type: object
      required: [product_id, code, name, qty]
      properties:
        product_id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        qty: { type: integer }
        stock_value: { $ref: '#/components/schemas/Money' }
        last_sold_at: { type: string, format: date-time }
    SlowStockList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SlowStock' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

    # Credentials
    SendResetCodeRequest:
      type: object
      required: [login_identifier]
      properties:
        login_identifier: { type: string, minLength: 1, maxLength: 254 }
        region: { $ref: '#/components/schemas/Region' }
        language: { $ref: '#/components/schemas/Language' }
    ResetPasswordRequest:
      type: object
      required: [login_identifier, reset_code, new_password]
      properties:
        login_identifier: { type: string, minLength: 1, maxLength: 254 }
        region: { $ref: '#/components/schemas/Region' }
        reset_code: { type: string, minLength: 1, maxLength: 40 }
        new_password: { type: string, minLength: 8, maxLength: 72 }
    ChangePasswordRequest:
      type: object
      required: [password, new_password]
      properties:
        password: { type: string, maxLength: 1000 }
        new_password: { type: string, minLength: 8, maxLength: 72 }
    SetRecoveryEmailRequest:
      type: object
      required: [password, recovery_email]
      properties:
        password: { type: string, maxLength: 1000 }
        recovery_email: { type: string, maxLength: 254, description: Empty removes the address. }
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password: { type: string, maxLength: 1000 }
        delete_business: { type: boolean }
    IssuedResetCode:
      type: object
      required: [reset_code, expires_at]
      properties:
        reset_code: { type: string }
        expires_at: { type: string, format: date-time }

    # Data
    ColumnMapping:
      description: >-
        A JSON object from a column's index (counted from 0) or header to an ImportField, such as
        `{"2": "color", "Remarks": "ignored"}`. Other columns keep their detected field.
      type: string
      maxLength: 20000
    ProductImportUpload:
      type: object
      required: [file, store_id]
      properties:
        file: { type: string, format: binary, description: 'At most 20 MB and 100,000 rows.' }
        store_id: { type: string, format: uuid }
        dry_run: { type: boolean }
        column_mapping: { $ref: '#/components/schemas/ColumnMapping' }
    CustomerImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: 'At most 20 MB and 100,000 rows.' }
        dry_run: { type: boolean }
        column_mapping: { $ref: '#/components/schemas/ColumnMapping' }
    ImportField:
      description: >-
        What a column holds. `options` is several options in one cell, and `size_quantity` is the
        stock of the size that the header names.
      type: string
      enum:
        - ignored
        - code
        - parent_code
        - name
        - category
        - color
        - size
        - other_option
        - option_name
        - option_value
        - options
        - barcode
        - retail_price
        - wholesale_price
        - cost
        - quantity
        - size_quantity
        - reorder_point
        - archived
        - phone
        - tier
        - opening_balance
        - credit_limit
        - note
    ImportColumn:
      type: object
      required: [index, header, field, samples, is_forbidden]
      properties:
        index: { type: integer }
        header: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
        samples: { type: array, items: { type: string } }
        is_forbidden:
          description: >-
            The member may not set this field. A preview leaves the column out, and an import gives
            403 unless `column_mapping` makes it `ignored`.
          type: boolean
    ImportLayout:
      description: How the file was understood.
      type: object
      required: [header_row_number, row_count, columns, is_complete, ignored_sheet_names]
      properties:
        header_row_number: { type: integer }
        row_count: { type: integer, description: Rows below the header that are not empty. }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        is_complete:
          description: A column holds the code or name. Without one, a preview is empty and an import gives 400.
          type: boolean
        ignored_sheet_names: { type: array, items: { type: string } }
    RowErrorCode:
      type: string
      enum:
        - summary_row
        - extra_cells
        - missing_code
        - inherited_code
        - missing_name
        - missing_option
        - unknown_variant
        - duplicate_variant
        - too_many_variants
        - duplicate_barcode
        - invalid_barcode
        - scientific_notation
        - text_too_long
        - invalid_number
        - ambiguous_number
        - number_too_large
        - negative_quantity
        - fractional_quantity
        - negative_amount
        - rounded_amount
        - missing_price
        - price_differs
        - text_differs
        - unknown_value
        - stock_changed
        - duplicate_customer
        - same_name
        - balance_changed
    RowError:
      type: object
      required: [row_number, code, value, is_skipped]
      properties:
        row_number: { type: integer, description: As a spreadsheet program shows it. }
        code: { $ref: '#/components/schemas/RowErrorCode' }
        field: { $ref: '#/components/schemas/ImportField' }
        value: { type: string, description: The text that caused the error. }
        used_value: { type: string, description: What is stored in its stead. }
        is_skipped: { type: boolean, description: Nothing of the row is imported. }
    RowErrorCount:
      type: object
      required: [code, count]
      properties:
        code: { $ref: '#/components/schemas/RowErrorCode' }
        count: { type: integer }
    RowErrors:
      description: In row order; the first 1,000 of each code.
      type: array
      items: { $ref: '#/components/schemas/RowError' }
    ProductImport:
      type: object
      required:
        [layout, product_count, new_product_count, variant_count, unit_count, skipped_row_count, row_errors, row_error_counts]
      properties:
        layout: { $ref: '#/components/schemas/ImportLayout' }
        product_count: { type: integer }
        new_product_count: { type: integer }
        variant_count: { type: integer, description: Those that the file lists. }
        unit_count: { type: integer, description: The sum of the file's accepted quantities. }
        skipped_row_count: { type: integer }
        row_errors: { $ref: '#/components/schemas/RowErrors' }
        row_error_counts: { type: array, items: { $ref: '#/components/schemas/RowErrorCount' } }
    CustomerImport:
      type: object
      required:
        [layout, customer_count, new_customer_count, balance_total, skipped_row_count, row_errors, row_error_counts]
      properties:
        layout: { $ref: '#/components/schemas/ImportLayout' }
        customer_count: { type: integer }
        new_customer_count: { type: integer }
        balance_total: { $ref: '#/components/schemas/Money' }
        skipped_row_count: { type: integer }
        row_errors: { $ref: '#/components/schemas/RowErrors' }
        row_error_counts: { type: array, items: { $ref: '#/components/schemas/RowErrorCount' } }
