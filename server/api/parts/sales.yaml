paths:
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

components:
  schemas:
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
