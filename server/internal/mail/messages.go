package mail

import (
	"strings"

	"github.com/samber/lo"

	"sizerun.app/server/api"
)

type template struct{ subject, body string }

var inviteTemplates = map[api.Language]template{
	api.LanguageEn: {"Join {business} on Sizerun", `{inviter} has invited you to work with {business} on Sizerun.

Your invite code: {code}

Open the Sizerun app, tap "Enter code" and create your account with this e-mail address. If you already have an account, sign in and enter the code. It works once, within 7 days.
`},
	api.LanguageZh: {"邀请你在 Sizerun 加入{business}", `{inviter} 邀请你在 Sizerun 加入{business}。

你的邀请码：{code}

打开 Sizerun，点击“输入邀请码”，用这个邮箱注册账号。如果已有账号，请登录后输入邀请码。邀请码 7 天内有效，只能使用一次。
`},
	api.LanguageVi: {"Tham gia {business} trên Sizerun", `{inviter} mời bạn làm việc cùng {business} trên Sizerun.

Mã mời của bạn: {code}

Mở ứng dụng Sizerun, chạm "Nhập mã" và tạo tài khoản bằng địa chỉ e-mail này. Nếu đã có tài khoản, hãy đăng nhập rồi nhập mã. Mã dùng được một lần, trong 7 ngày.
`},
}

var resetCodeTemplates = map[api.Language]template{
	api.LanguageEn: {"Reset your Sizerun password", `Your reset code: {code}

Enter it in the Sizerun app under "Forgot password?". It works once, within 30 minutes. If you did not ask for it, ignore this message: your password has not changed.
`},
	api.LanguageZh: {"重置你的 Sizerun 密码", `你的重置码：{code}

请在 Sizerun 的“忘记密码？”中输入。重置码 30 分钟内有效，只能使用一次。如果不是你本人操作，请忽略此邮件，你的密码没有变化。
`},
	api.LanguageVi: {"Đặt lại mật khẩu Sizerun", `Mã đặt lại của bạn: {code}

Nhập mã trong ứng dụng Sizerun, ở mục "Quên mật khẩu?". Mã dùng được một lần, trong 30 phút. Nếu bạn không yêu cầu, hãy bỏ qua thư này: mật khẩu của bạn không thay đổi.
`},
}

// NewInviteMessage composes an invite in language, or in English when it is nil.
func NewInviteMessage(recipient string, language *api.Language, inviterName, businessName, code string) Message {
	values := strings.NewReplacer("{inviter}", inviterName, "{business}", businessName, "{code}", code)
	return renderMessage(recipient, inviteTemplates[lo.FromPtrOr(language, api.LanguageEn)], values)
}

// NewResetCodeMessage composes a reset code's mail in language, or in English when it is nil.
func NewResetCodeMessage(recipient string, language *api.Language, code string) Message {
	return renderMessage(recipient, resetCodeTemplates[lo.FromPtrOr(language, api.LanguageEn)], strings.NewReplacer("{code}", code))
}

func renderMessage(recipient string, text template, values *strings.Replacer) Message {
	return Message{To: recipient, Subject: values.Replace(text.subject), Body: values.Replace(text.body)}
}
