paths:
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

components:
  schemas:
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
