paths:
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

components:
  schemas:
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
