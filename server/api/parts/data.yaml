paths:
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
  schemas:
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
