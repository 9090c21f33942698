package exporter

import (
	"sizerun.app/server/api"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
)

var sheetsByKind = map[api.ExportDataParamsKind][]sheet{
	api.ExportDataParamsKindProducts:    {productSheet},
	api.ExportDataParamsKindCustomers:   {customerSheet},
	api.ExportDataParamsKindOrders:      {orderSheet, orderLineSheet},
	api.ExportDataParamsKindCashJournal: {cashJournalSheet},
	api.ExportDataParamsKindExpenses:    {expenseSheet},
}

// Variants follow the order of their product's colours and sizes, which an import then keeps.
var productSheet = sheet{
	name: label{"Products", "商品", "Sản phẩm"},
	columns: []column{
		{labelCode, kindCode, "code"},
		{labelName, kindText, "name"},
		{labelCategory, kindText, "category"},
		{labelColor, kindText, "color"},
		{labelSize, kindCode, "size"},
		{label{"Barcode", "条码", "Mã vạch"}, kindCode, "barcode"},
		{label{"Retail price", "零售价", "Giá bán lẻ"}, kindAmount, "retail_price"},
		{label{"Wholesale price", "批发价", "Giá bán sỉ"}, kindAmount, "wholesale_price"},
		{labelCost, kindCost, "cost"},
		{label{"Stock", "库存", "Tồn kho"}, kindInteger, "coalesce(qty, 0)"},
		{label{"Reorder point", "补货点", "Tồn tối thiểu"}, kindInteger, "reorder_point"},
		{label{"Archived", "已归档", "Đã lưu trữ"}, kindEnum, "products.archived"},
	},
	source: `FROM products
		JOIN variants ON variants.product_id = products.id AND NOT variants.archived
		LEFT JOIN stock_levels ON variant_id = variants.id AND store_id = @store
		WHERE products.business_id = @business
		ORDER BY code_key, array_position(colors, color), array_position(sizes, size)`,
}

var customerSheet = sheet{
	name: label{"Customers", "客户", "Khách hàng"},
	columns: []column{
		{labelName, kindText, "name"},
		{label{"Phone", "电话", "Điện thoại"}, kindCode, "phone"},
		{labelTier, kindEnum, "tier"},
		{label{"Balance", "欠款", "Còn nợ"}, kindAmount, "balance"},
		{label{"Credit limit", "欠款上限", "Hạn mức nợ"}, kindAmount, "credit_limit"},
		{labelNote, kindText, "note"},
	},
	source: `FROM customers WHERE business_id = @business ORDER BY search_text, id`,
}

var orderSheet = sheet{
	name: label{"Orders", "订单", "Đơn hàng"},
	columns: []column{
		{labelOrder, kindCode, "number"},
		{labelTime, kindInstant, "sold_at"},
		{labelStatus, kindEnum, "sales_orders.status"},
		{labelCustomer, kindText, "customers.name"},
		{labelTier, kindEnum, "sales_orders.tier"},
		{labelPieces, kindInteger, "unit_count"},
		{label{"Subtotal", "小计", "Tạm tính"}, kindAmount, "subtotal"},
		{labelDiscount, kindAmount, "discount"},
		{label{"Total", "合计", "Tổng cộng"}, kindAmount, "total"},
		{label{"Paid", "已付", "Đã trả"}, kindAmount, "paid"},
		{label{"Owed", "欠款", "Còn nợ"}, kindAmount, "CASE WHEN voided_at IS NULL THEN total - paid ELSE 0 END"},
		{labelStaff, kindText, selectMemberName("clerk_id")},
		{labelNote, kindText, "sales_orders.note"},
	},
	source: `FROM sales_orders
		LEFT JOIN customers ON customers.id = customer_id
		WHERE store_id = @store AND sold_at >= @start AND sold_at < @end
		ORDER BY sold_at, sales_orders.id`,
}

// A return is a line with negative pieces and its own time, so an order's lines add up to its total.
var orderLineSheet = sheet{
	name: label{"Order lines", "订单明细", "Chi tiết đơn"},
	columns: []column{
		{labelOrder, kindCode, "number"},
		{labelTime, kindInstant, "line.occurred_at"},
		{labelStatus, kindEnum, "status"},
		{labelCode, kindCode, "code"},
		{labelName, kindText, "products.name"},
		{labelColor, kindText, "color"},
		{labelSize, kindCode, "size"},
		{labelPieces, kindInteger, "qty"},
		{label{"Unit price", "单价", "Đơn giá"}, kindAmount, "unit_price"},
		{labelDiscount, kindAmount, "line.discount"},
		{labelAmount, kindAmount, "amount"},
		{labelCost, kindCost, "unit_cost"},
	},
	source: `FROM sales_orders
		JOIN order_lines AS line ON line.order_id = sales_orders.id
		JOIN variants ON variants.id = line.variant_id JOIN products ON products.id = line.product_id
		WHERE sales_orders.store_id = @store AND sold_at >= @start AND sold_at < @end
		ORDER BY sold_at, sales_orders.id, line_index`,
}

var cashJournalSheet = sheet{
	name: label{"Cash journal", "现金流水", "Sổ quỹ"},
	columns: []column{
		{labelTime, kindInstant, "entry.occurred_at"},
		{label{"Type", "类型", "Loại"}, kindEnum, "entry.kind"},
		{labelMethod, kindEnum, "entry.method"},
		{labelAmount, kindAmount, "entry.amount"},
		{label{"Balance", "余额", "Số dư"}, kindAmount, `sum(entry.amount) OVER (ORDER BY entry.occurred_at, entry.id) +
			(SELECT coalesce(sum(amount), 0) FROM cash_entries WHERE store_id = @store AND occurred_at < @start)`},
		{labelOrder, kindCode, "sales_orders.number"},
		{label{"Details", "摘要", "Nội dung"}, kindText, "coalesce(customers.name, suppliers.name, expenses.category)"},
		{labelStaff, kindText, selectMemberName("entry.created_by")},
		{labelNote, kindText, "entry.note"},
	},
	source: `FROM ` + ledger.LabelledCashEntriesSQL + `
		WHERE entry.store_id = @store AND entry.occurred_at >= @start AND entry.occurred_at < @end
		ORDER BY entry.occurred_at, entry.id`,
}

var expenseSheet = sheet{
	name: label{"Expenses", "支出", "Chi phí"},
	columns: []column{
		{label{"Date", "日期", "Ngày"}, kindDate, "date"},
		{labelCategory, kindText, "category"},
		{labelAmount, kindAmount, "amount"},
		{labelMethod, kindEnum, "method"},
		{labelStaff, kindText, selectMemberName("expenses.created_by")},
		{labelNote, kindText, "note"},
	},
	source: `FROM expenses
		WHERE store_id = @store AND expenses.deleted_at IS NULL AND occurred_at >= @start AND occurred_at < @end
		ORDER BY date, expenses.id`,
}

func selectMemberName(memberIDColumn string) string {
	return "(SELECT " + database.SelectMemberName(memberIDColumn, "name") + ")"
}
