export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'zh', name: '简体中文' },
  { code: 'vi', name: 'Tiếng Việt' },
];

export const DEFAULT_LANGUAGE = 'en';

export const APPEARANCES = ['system', 'light', 'dark'];

export const PAPER_SIZES = ['58mm', '80mm', 'a5', 'a4', 'letter'];
