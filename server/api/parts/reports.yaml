paths:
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

components:
  schemas:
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
