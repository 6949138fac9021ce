const TEMPLATE_COLUMNS = [
  { kk: 'Атауы', ru: 'Название' },
  { kk: 'Ендік', ru: 'Широта' },
  { kk: 'Бойлық', ru: 'Долгота' },
  { kk: 'Орын түрі', ru: 'Тип места' },
  { kk: 'Аудан', ru: 'Район' },
  { kk: 'Мекенжай', ru: 'Адрес' },
  { kk: 'Қалай табуға болады', ru: 'Как найти' },
  { kk: 'Жұмыс уақыты', ru: 'Часы работы' },
  { kk: 'Кіру (еркін, кілтпен, клиенттерге)', ru: 'Доступ (для всех, по ключу, для клиентов)' },
  { kk: 'Құндақтау үстелі (иә, жоқ)', ru: 'Пеленальный столик (да, нет)' },
  { kk: 'Тамақтандыру креслосы', ru: 'Кресло для кормления' },
  { kk: 'Қолжуғыш', ru: 'Раковина' },
  { kk: 'Микротолқынды пеш', ru: 'Микроволновка' },
  { kk: 'Арбамен кіруге болады', ru: 'Можно с коляской' },
];

/** Returns a CSV header. Excel needs the BOM to read UTF-8. There is no example row, since it could get imported. */
export const buildImportTemplate = (language) =>
  `\ufeff${TEMPLATE_COLUMNS.map((titles) => titles[language]).join(';')}\r\n`;
