paths:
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

components:
  schemas:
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
