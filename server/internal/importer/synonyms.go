package importer

import (
	"github.com/samber/lo"

	"sizerun.app/server/api"
)

// fieldSynonyms lists the headers of one field, separated by commas. When several columns of a file
// match, the earliest synonym wins: a till's Handle names the style, and its SKU only the variant.
type fieldSynonyms struct {
	field   api.ImportField
	headers string
}

// Colour precedes name, so that "mau" without accents is màu (colour) and not mẫu (style).
var productVocabulary = newVocabulary([]fieldSynonyms{
	{api.ImportFieldColor, `color, colour, colors, colours, color name, colour name, colorway,
		颜色, 顏色, 色, 花色, 颜色分类, màu, màu sắc, สี`},
	{api.ImportFieldSize, `size, sizes, size name, 尺码, 尺碼, 尺寸, 码数, 码, 鞋码,
		kích cỡ, kích thước, cỡ, ขนาด, ไซส์, ไซซ์`},
	{api.ImportFieldCode, `style code, style no, style number, style id, handle, url handle, code, product code, item code,
		item no, item number, article no, article number, product id, 款号, 款號, 货号, 貨號, 款式编号, 商品编码, 商品编号,
		产品编号, 编码, 编号, mã mẫu, mã hàng, mã hàng hóa, mã sản phẩm, mã sp, mã, style, model, article, reference, ref,
		sku, variant sku, mã sku`},
	{api.ImportFieldParentCode, `parent code, parent, parent sku, 父编码, 主商品编码, mã hh liên quan, mã hàng liên quan, mã cha`},
	{api.ImportFieldName, `name, product name, style name, item name, title, product title, 名称, 名稱, 品名, 商品名称,
		产品名称, 款式名称, 款名, tên, tên hàng, tên hàng hóa, tên sản phẩm, tên sp, tên mẫu, product, item, 商品, 款式,
		sản phẩm, mẫu, description`},
	{api.ImportFieldCategory, `category, categories, product type, type, product category, group, department, 分类, 分類, 类别,
		品类, 商品分类, danh mục, nhóm hàng, nhóm sản phẩm, loại sản phẩm, nhóm, loại`},
	{api.ImportFieldOtherOption, `material, fabric, pattern, fit, 材质, 面料, chất liệu, kiểu`},
	{api.ImportFieldOptionName, `option name, attribute name, 规格名, 规格名称, 属性名, 属性名称, tên thuộc tính`},
	{api.ImportFieldOptionValue, `option value, attribute value, 规格值, 属性值, giá trị thuộc tính`},
	{api.ImportFieldOptions, `options, attributes, variant, variation, variant name, color size, colour size,
		规格, 規格, 属性, 商品规格, 颜色尺码, thuộc tính, phân loại, biến thể`},
	{api.ImportFieldBarcode, `barcode, variant barcode, ean, ean13, upc, gtin, 条码, 條碼, 条形码, 商品条码, mã vạch`},
	{api.ImportFieldRetailPrice, `retail price, price retail, retail, price, variant price, regular price, selling price,
		default price, unit price, sale price, sales price, rrp, 零售价, 零售價, 售价, 销售价, 价格, 单价, 吊牌价,
		giá bán lẻ, giá lẻ, giá bán, đơn giá, giá`},
	{api.ImportFieldWholesalePrice, `wholesale price, price wholesale, wholesale, trade price, 批发价, 批發價, 拿货价,
		giá bán sỉ, giá sỉ, giá bán buôn, giá buôn`},
	{api.ImportFieldCost, `cost, cost price, price cost, unit cost, cost per item, purchase price, purchase cost, buying price,
		成本, 成本价, 进价, 進價, 进货价, 采购价, giá vốn, giá nhập`},
	{api.ImportFieldQuantity, `stock, opening stock, in stock, on hand, stock on hand, qty on hand, stock qty, stock quantity,
		variant inventory qty, inventory quantity, inventory, quantity, qty, pcs, 库存, 庫存, 库存数量, 期初库存, 数量, 數量, 件数,
		tồn kho, tồn, tồn đầu kỳ, số lượng tồn, số lượng, sl`},
	{api.ImportFieldReorderPoint, `reorder point, reorder level, low stock, min stock, minimum stock, 补货点, 最低库存, 库存预警,
		tồn tối thiểu, tồn nhỏ nhất`},
	{api.ImportFieldArchived, `archived, 已归档, đã lưu trữ`},
})

var customerVocabulary = newVocabulary([]fieldSynonyms{
	{api.ImportFieldName, `name, customer name, full name, customer, client, company, 客户名称, 客戶名稱, 客户姓名, 姓名, 名称, 客户,
		tên khách hàng, tên khách, họ tên, họ và tên, tên, khách hàng`},
	{api.ImportFieldPhone, `phone, phone number, phone no, mobile, mobile number, telephone, tel, whatsapp, 电话, 電話, 手机, 手机号,
		手机号码, 联系电话, điện thoại, số điện thoại, sđt, đt`},
	{api.ImportFieldTier, `tier, price tier, price level, customer type, customer group, type, group, 价格类型, 客户类型, 类型, 等级,
		loại giá, nhóm khách hàng, loại khách, nhóm, loại`},
	{api.ImportFieldOpeningBalance, `opening balance, balance, owed, owes, amount owed, debt, outstanding, balance due, 期初欠款, 欠款,
		欠款金额, 应收款, 余额, nợ đầu kỳ, còn nợ, công nợ, nợ, nợ cần thu hiện tại, nợ hiện tại, dư nợ`},
	{api.ImportFieldCreditLimit, `credit limit, 信用额度, 欠款上限, hạn mức nợ, hạn mức`},
	{api.ImportFieldNote, `note, notes, remark, remarks, comment, comments, 备注, 備註, ghi chú`},
})

var (
	tierByWord = lo.Assign(
		indexWords(api.TierRetail, `retail, 零售, 零售价, 散客, bán lẻ, lẻ, khách lẻ, giá lẻ`),
		indexWords(api.TierWholesale, `wholesale, trade, 批发, 批發, 批发价, bán sỉ, sỉ, khách sỉ, giá sỉ, bán buôn, buôn`),
	)
	booleanByWord = lo.Assign(
		indexWords(true, `yes, y, true, 1, 是, có`),
		indexWords(false, `no, n, false, 0, 否, không`),
	)
	isTotalByWord = indexWords(true, `total, totals, subtotal, grand total, sum, 合计, 合計, 总计, 小计, tổng, tổng cộng, cộng`)
)
