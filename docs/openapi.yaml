openapi: 3.1.0
info:
  title: Buckram ERP link
  version: 1.0.0
  description: Imports items, partners and stock movements, and serves a feed of changes. erp-link.md gives the rules.
servers:
  - url: https://{region}-{project}.cloudfunctions.net/handleErpRequest
    variables:
      region: { default: us-central1 }
      project: { default: my-project }
  - url: http://127.0.0.1:5001/demo-buckram/us-central1/handleErpRequest
    description: The emulators of `npm run dev`
security:
  - apiKey: []

paths:
  /v1/items:
    post:
      operationId: importItems
      summary: Upsert items by code
      parameters:
        - $ref: '#/components/parameters/dryRun'
        - $ref: '#/components/parameters/decimalSeparator'
      requestBody:
        required: true
        description: At most 1000 rows and 5 MB.
        content:
          application/json:
            schema:
              type: object
              required: [rows]
              properties:
                rows:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/ItemRow' }
          text/csv:
            schema: { $ref: '#/components/schemas/CsvFile' }
      responses:
        '200': { $ref: '#/components/responses/ImportSummary' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/InvalidKey' }
        '503': { $ref: '#/components/responses/Contention' }

  /v1/partners:
    post:
      operationId: importPartners
      summary: Upsert partners by type and externalId, and their contacts by name
      parameters:
        - $ref: '#/components/parameters/dryRun'
        - $ref: '#/components/parameters/decimalSeparator'
      requestBody:
        required: true
        description: At most 1000 rows and 5 MB.
        content:
          application/json:
            schema:
              type: object
              required: [rows]
              properties:
                rows:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/PartnerRow' }
          text/csv:
            schema: { $ref: '#/components/schemas/CsvFile' }
      responses:
        '200': { $ref: '#/components/responses/ImportSummary' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/InvalidKey' }
        '503': { $ref: '#/components/responses/Contention' }

  /v1/movements:
    post:
      operationId: importMovements
      summary: Post stock movements, once for each externalId
      parameters:
        - $ref: '#/components/parameters/dryRun'
        - $ref: '#/components/parameters/decimalSeparator'
      requestBody:
        required: true
        description: At most 200 rows and 5 MB.
        content:
          application/json:
            schema:
              type: object
              required: [rows]
              properties:
                rows:
                  type: array
                  maxItems: 200
                  items: { $ref: '#/components/schemas/MovementRow' }
          text/csv:
            schema: { $ref: '#/components/schemas/CsvFile' }
      responses:
        '200': { $ref: '#/components/responses/ImportSummary' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/InvalidKey' }
        '503': { $ref: '#/components/responses/Contention' }

  /v1/changes/{collection}:
    get:
      operationId: readChanges
      summary: Read the documents that changed after a cursor, deletions included
      parameters:
        - name: collection
          in: path
          required: true
          schema:
            type: string
            enum:
              - partners
              - contacts
              - marketEntities
              - priceObservations
              - stockItems
              - stockMovements
              - deliveryRequests
              - challans
              - exports
              - qcRecords
              - visitPlans
        - name: cursor
          in: query
          description: The last nextCursor of this collection. Without it, the feed starts at the oldest change.
          schema: { type: string, maxLength: 300 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 1000, default: 200 }
      responses:
        '200':
          description: One page, ordered by updatedAt and id.
          content:
            application/json:
              schema:
                type: object
                required: [records, nextCursor, hasMore]
                properties:
                  records:
                    type: array
                    items: { $ref: '#/components/schemas/Record' }
                  nextCursor: { type: string }
                  hasMore: { type: boolean }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/InvalidKey' }

components:
  securitySchemes:
    apiKey:
      type: http
      scheme: bearer
      description: A key from the server console's create-key command.

  parameters:
    dryRun:
      name: dryRun
      in: query
      description: Report the result and write nothing.
      schema: { type: boolean, default: false }
    decimalSeparator:
      name: decimalSeparator
      in: query
      description: How to read 1.250 and 1,250 in a CSV body.
      schema: { type: string, enum: [point, comma] }

  responses:
    ImportSummary:
      description: The valid rows were applied, and the refused ones are in errors.
      content:
        application/json:
          schema:
            type: object
            required: [createdCount, updatedCount, unchangedCount, errors]
            properties:
              createdCount: { type: integer }
              updatedCount: { type: integer }
              unchangedCount: { type: integer }
              errors:
                type: array
                items: { $ref: '#/components/schemas/RowIssue' }
              ignoredColumns:
                description: Headings or keys that name no field. Absent when there are none.
                type: array
                items: { type: string }
              warnings:
                description: Values left out of applied rows. Absent when there are none.
                type: array
                items: { $ref: '#/components/schemas/RowIssue' }
    InvalidRequest:
      description: The request is malformed or over a limit. Nothing was written.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    InvalidKey:
      description: The key is missing, wrong or revoked.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Contention:
      description: The transaction did not complete. Send the request again.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    CsvFile:
      type: string
      description: A header that names the row's fields, then the rows, delimited by commas, semicolons or tabs.
    Quantity:
      type: [string, number]
      description: At most three decimals, and at most 1,000,000.
      examples: ['1250.500']
    Unit:
      type: string
      description: m, yd or kg, or a spelling such as Mtr, metres or Yds.
      examples: [m]
    ItemRow:
      type: object
      description: A new item needs every field except barcode. An omitted field keeps its value.
      required: [code]
      properties:
        code: { type: string, maxLength: 40 }
        description: { type: string, maxLength: 120 }
        widthCm: { type: integer, minimum: 1, maximum: 1000 }
        colour: { type: string, maxLength: 60 }
        unit: { $ref: '#/components/schemas/Unit' }
        reorderLevel: { $ref: '#/components/schemas/Quantity' }
        barcode: { type: [string, 'null'], maxLength: 128 }
    PartnerRow:
      type: object
      description: A new partner also needs name and country. An omitted field keeps its value.
      required: [externalId, type]
      properties:
        externalId: { type: string, maxLength: 128 }
        type: { type: string, enum: [customer, supplier] }
        name: { type: string, maxLength: 120 }
        country:
          type: string
          description: An ISO 3166-1 code of two or three letters, or an English name.
        paymentTerms: { type: [string, 'null'], maxLength: 120 }
        ownerEmail:
          type: [string, 'null']
          format: email
          description: An active sales user or manager. Applies only at creation.
        contactName:
          type: [string, 'null']
          maxLength: 120
          description: Required with any other contact field.
        contactPhone: { type: [string, 'null'], maxLength: 120 }
        contactEmail: { type: [string, 'null'], format: email }
        contactDesignation: { type: [string, 'null'], maxLength: 120 }
    MovementRow:
      type: object
      description: qty is above 0, except that an adjust is signed. unit defaults to the item's.
      required: [externalId, itemCode, type, qty, reason]
      properties:
        externalId: { type: string, maxLength: 128 }
        itemCode: { type: string, maxLength: 40 }
        type: { type: string, enum: [in, out, adjust] }
        qty: { $ref: '#/components/schemas/Quantity' }
        reason: { type: string, maxLength: 200 }
        unit: { $ref: '#/components/schemas/Unit' }
        reference: { type: [string, 'null'], maxLength: 60 }
    RowIssue:
      type: object
      required: [rowNumber, field, message]
      properties:
        rowNumber:
          type: integer
          description: From 1 in JSON; the spreadsheet's row number in CSV.
        field:
          type: [string, 'null']
          description: Null when the whole row is malformed.
        message: { type: string }
    Record:
      type: object
      description: The current state of a document, with all of its collection's fields.
      required: [id, version, updatedAt, isDeleted]
      additionalProperties: true
      properties:
        id: { type: string }
        version: { type: integer, description: Rises on every write. }
        updatedAt: { type: string, format: date-time }
        isDeleted: { type: boolean }
        externalId:
          type: [string, 'null']
          description: Set on imported partners and movements.
        sourceSystem:
          type: string
          enum: [app, erp]
          description: On movements, the system that posted it.
    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [status, message, details]
          properties:
            status: { type: string, examples: [INVALID_ARGUMENT] }
            message: { type: string }
            details:
              type: object
              required: [reason]
              properties:
                reason: { type: string, examples: [too_many_rows] }
