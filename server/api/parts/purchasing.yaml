paths:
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

components:
  schemas:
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
