/** Fictional, model-written threads, oldest first. An answer with `isReply` replies to the one before it. */
export const DEMO_THREADS = [
  {
    author: 'zhanar',
    topic: 'sleep',
    title: 'Бесікке қашан бөлей бастадыңыздар?',
    body: 'Енем бесік әкелді, ал мен әлі жүрексініп жүрмін.',
    ageMinutes: 4400,
    answers: [
      {
        author: 'aruzhan',
        body: 'Біз бесік тойын жасадық, бірақ бөпе өз төсегінде ұйықтайды. Патронаж медбикесімен ақылдасып көріңіз.',
        thankedBy: ['zhanar'],
      },
    ],
  },
  {
    author: 'madina',
    topic: 'other',
    club: 'district',
    title: 'Где зимой гуляете с коляской?',
    body: 'Ищу место, где чистят дорожки и можно зайти погреться.',
    ageMinutes: 1600,
    answers: [{ author: 'olga', body: 'Мы выходим около одиннадцати, когда дорожки уже расчищены. Присоединяйтесь!' }],
  },
  {
    author: 'olga',
    topic: 'solids',
    title: 'С какого овоща начинали прикорм?',
    ageMinutes: 420,
    answers: [],
  },
  {
    author: 'aigerim',
    topic: 'birth',
    club: 'month',
    title: 'Что из сумки в роддом вам правда пригодилось?',
    body: 'Собираю по списку, и уже не закрывается молния.',
    ageMinutes: 190,
    answers: [
      { author: 'dana', body: 'С первым выручили длинный провод для зарядки и бутылка с трубочкой.' },
      { author: 'aigerim', body: 'Про провод не подумала, спасибо!', isReply: true },
    ],
  },
  {
    author: 'aruzhan',
    topic: 'feeding',
    title: 'Ұзақ серуенге не алып шығасыздар?',
    body: 'Аралас тамақтандырамын, далада қалай үлгеретінімді білмеймін.',
    ageMinutes: 75,
    answers: [
      { author: 'madina', body: 'Шығар алдында картадан ана мен бала бөлмесін қарап аламын.', thankedBy: ['aruzhan'] },
    ],
  },
  {
    author: 'madina',
    topic: 'sleep',
    anonymous: true,
    title: 'Как вы укладываете днём?',
    body: 'Дочке три месяца, днём засыпает только на руках. Очень устала, а дома сказать неловко.',
    ageMinutes: 26,
    answers: [
      {
        author: 'zhanar',
        body: 'У нас было так же. Помогли тёмные шторы и одна и та же колыбельная. Вы всё делаете правильно.',
        thankedBy: ['madina', 'olga', 'dana'],
      },
      { author: 'madina', body: 'Спасибо, стало легче. Сегодня попробуем.', isReply: true },
      { author: 'olga', body: 'И просить о помощи не стыдно. Даже час сна многое меняет.', thankedBy: ['madina'] },
    ],
  },
];
