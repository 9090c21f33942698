paths:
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

components:
  schemas:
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
