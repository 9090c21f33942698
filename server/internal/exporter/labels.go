package exporter

import "sizerun.app/server/api"

// label is one text in each language.
type label struct{ english, chinese, vietnamese string }

func (l label) translate(language api.Language) string {
	switch language {
	case api.LanguageZh:
		return l.chinese
	case api.LanguageVi:
		return l.vietnamese
	default:
		return l.english
	}
}

// The headers of the product and customer sheets must be synonyms that the importer knows.
var (
	labelCode           = label{"Code", "款号", "Mã hàng"}
	labelName           = label{"Name", "名称", "Tên"}
	labelCategory       = label{"Category", "分类", "Danh mục"}
	labelColor          = label{"Colour", "颜色", "Màu"}
	labelSize           = label{"Size", "尺码", "Size"}
	labelCost           = label{"Cost", "成本", "Giá vốn"}
	labelCustomer       = label{"Customer", "客户", "Khách hàng"}
	labelTier           = label{"Price tier", "价格类型", "Loại giá"}
	labelNote           = label{"Note", "备注", "Ghi chú"}
	labelOrder          = label{"Order", "订单号", "Số đơn"}
	labelTime           = label{"Time", "时间", "Thời gian"}
	labelStatus         = label{"Status", "状态", "Trạng thái"}
	labelPieces         = label{"Pieces", "件数", "Số lượng"}
	labelDiscount       = label{"Discount", "优惠", "Giảm giá"}
	labelAmount         = label{"Amount", "金额", "Số tiền"}
	labelMethod         = label{"Method", "支付方式", "Phương thức"}
	labelStaff          = label{"Staff", "经手人", "Nhân viên"}
	labelExampleSheet   = label{"Example", "示例", "Ví dụ"}
	labelOpeningBalance = label{"Opening balance", "期初欠款", "Nợ đầu kỳ"}
)

// labelByEnumValue translates the values of the columns of kindEnum.
var labelByEnumValue = map[string]label{
	"true":             {"Yes", "是", "Có"},
	"false":            {"No", "否", "Không"},
	"retail":           {"Retail", "零售", "Bán lẻ"},
	"wholesale":        {"Wholesale", "批发", "Bán sỉ"},
	"open":             {"Owed", "欠款", "Còn nợ"},
	"paid":             {"Paid", "已付清", "Đã trả"},
	"voided":           {"Voided", "已作废", "Đã hủy"},
	"cash":             {"Cash", "现金", "Tiền mặt"},
	"transfer":         {"Transfer", "转账", "Chuyển khoản"},
	"card":             {"Card", "刷卡", "Thẻ"},
	"other":            {"Other", "其他", "Khác"},
	"sale_payment":     {"Sale", "销售收款", "Thu bán hàng"},
	"debt_payment":     {"Debt payment", "收欠款", "Thu nợ"},
	"refund":           {"Refund", "退款", "Hoàn tiền"},
	"expense":          {"Expense", "支出", "Chi phí"},
	"cash_in":          {"Cash in", "存入", "Nộp tiền"},
	"cash_out":         {"Cash out", "取出", "Rút tiền"},
	"supplier_payment": {"Supplier payment", "付供应商", "Trả nhà cung cấp"},
	"cash_variance":    {"Day close difference", "日结差额", "Chênh lệch chốt ngày"},
}
