const { renderPhoto } = require('./photos');

const LETTER_SIZES = ['XS', 'S', 'M', 'L', 'XL'];

/** The category and sizes of each illustration. */
const GARMENTS = {
  cap: { category: 'Hats', sizes: [] },
  dress: { category: 'Dresses', sizes: ['S', 'M', 'L', 'XL'] },
  hoodie: { category: 'Tops', sizes: LETTER_SIZES },
  jacket: { category: 'Jackets', sizes: ['S', 'M', 'L', 'XL'] },
  jeans: { category: 'Bottoms', sizes: ['28', '30', '32', '34'] },
  shirt: { category: 'Tops', sizes: ['S', 'M', 'L', 'XL'] },
  skirt: { category: 'Bottoms', sizes: ['S', 'M', 'L'] },
  sneaker: { category: 'Shoes', sizes: ['37', '38', '39', '40', '41', '42'] },
  suitcase: { category: 'Bags', sizes: ['20"', '24"'] },
  tee: { category: 'Tops', sizes: LETTER_SIZES },
  tote: { category: 'Bags', sizes: [] },
};

/** Newest first: code, name, illustration, wholesale price, colours. The first colour is drawn. */
const PRODUCT_ROWS = [
  ['DR-412', 'Wrap Dress', 'dress', 28, ['Red', 'Navy']],
  ['HD-204', 'Fleece Hoodie', 'hoodie', 22, ['Sage', 'Oat', 'Pink']],
  ['TS-118', 'Pocket Tee', 'tee', 8.5, ['Coral', 'Black', 'Sky']],
  ['JN-310', 'Straight Jeans', 'jeans', 24, ['Indigo', 'Black']],
  ['JK-507', 'Chore Jacket', 'jacket', 40, ['Camel', 'Olive']],
  ['SH-221', 'Oxford Shirt', 'shirt', 17, ['Blue', 'Pink']],
  ['SK-133', 'Pleated Skirt', 'skirt', 19, ['Mustard', 'Black']],
  ['SN-640', 'Court Sneaker', 'sneaker', 34, ['Teal', 'Navy']],
  ['BG-702', 'Canvas Tote', 'tote', 9, ['Oat']],
  ['CP-815', 'Trail Cap', 'cap', 7.5, ['Navy', 'Olive', 'Red']],
  ['LG-901', 'Cabin Case', 'suitcase', 55, ['Sky', 'Black']],
  ['DR-408', 'Tea Dress', 'dress', 26, ['Green', 'Black']],
  ['TS-115', 'Heavyweight Tee', 'tee', 10, ['Black', 'Oat', 'Olive']],
  ['HD-201', 'Brushed Hoodie', 'hoodie', 23, ['Pink', 'Grey']],
  ['JK-503', 'Denim Jacket', 'jacket', 36, ['Indigo']],
  ['SH-218', 'Linen Shirt', 'shirt', 19, ['Olive', 'Oat']],
  ['SK-130', 'Midi Skirt', 'skirt', 18, ['Lilac', 'Navy']],
  ['JN-306', 'Washed Jeans', 'jeans', 25, ['Blue']],
  ['SN-636', 'Retro Runner', 'sneaker', 38, ['Coral', 'Grey']],
  ['BG-698', 'Market Bag', 'tote', 11, ['Sage', 'Black']],
  ['DR-401', 'Polka Dot Dress', 'dress', 27, ['Navy', 'Red']],
  ['TS-109', 'Everyday Tee', 'tee', 6.5, ['Mustard', 'Grey', 'Navy']],
  ['CP-811', 'Baseball Cap', 'cap', 6, ['Red', 'Black']],
  ['HD-196', 'Campus Hoodie', 'hoodie', 21, ['Navy', 'Grey']],
  ['JK-498', 'Field Jacket', 'jacket', 44, ['Olive', 'Black']],
  ['SH-212', 'Striped Shirt', 'shirt', 16, ['Pink', 'Sky']],
  ['JN-301', 'Slim Jeans', 'jeans', 23, ['Black', 'Indigo']],
  ['SK-126', 'Tennis Skirt', 'skirt', 14, ['Teal', 'Pink']],
  ['LG-894', 'Hardshell Trolley', 'suitcase', 68, ['Coral', 'Grey']],
  ['DR-395', 'Garden Dress', 'dress', 25, ['Mustard', 'Sage']],
  ['TS-104', 'Boxy Tee', 'tee', 9, ['Lilac', 'Sage']],
  ['SN-629', 'Canvas Low Top', 'sneaker', 22, ['Black', 'Red']],
  ['HD-190', 'Oversized Hoodie', 'hoodie', 25, ['Oat', 'Brown']],
  ['JN-297', 'Cord Trousers', 'jeans', 26, ['Brown', 'Olive']],
  ['SH-205', 'Flannel Shirt', 'shirt', 18, ['Red', 'Green']],
  ['BG-690', 'Beach Tote', 'tote', 12, ['Sky']],
  ['CP-804', 'Washed Cap', 'cap', 7, ['Camel', 'Sage']],
  ['JK-490', 'Waxed Jacket', 'jacket', 52, ['Green']],
  ['SK-119', 'Satin Skirt', 'skirt', 21, ['Red', 'Black']],
  ['DR-388', 'Evening Dress', 'dress', 42, ['Black']],
];

const COST_RATIO = 0.6;
const RETAIL_MARKUP = 1.6;
const REORDER_POINT = 2;

async function createProduct(api, [code, name, artName, wholesalePrice, colors]) {
  const { category, sizes } = GARMENTS[artName];
  const product = await api.post('/products', {
    code,
    name,
    category,
    cost: (wholesalePrice * COST_RATIO).toFixed(2),
    wholesale_price: wholesalePrice.toFixed(2),
    retail_price: Math.round(wholesalePrice * RETAIL_MARKUP).toFixed(2),
    colors,
    sizes,
    reorder_point: REORDER_POINT,
  });
  return api.upload(`/products/${product.id}/photos`, await renderPhoto(artName, colors[0]));
}

/** Returns the products, newest first. */
async function createProducts(api) {
  const products = [];
  for (const row of PRODUCT_ROWS.toReversed()) {
    products.unshift(await createProduct(api, row));
  }
  return products;
}

module.exports = { createProducts };
