- name:
    kk: Айару
    ru: Айару
  sex: f
  origin: turkic
  meaning:
    kk: Ай жүзді ару
    ru: Луноликая красавица
- name:
    kk: Айгүл
    ru: Айгуль
  sex: f
  origin: mixed
  meaning:
    kk: Ай гүлі
    ru: Лунный цветок
- name:
    kk: Айдай
    ru: Айдай
  sex: f
  origin: turkic
  meaning:
    kk: Айға ұқсаған
    ru: Подобная луне
- name:
    kk: Айдана
    ru: Айдана
  sex: f
  origin: mixed
  meaning:
    kk: Айдай сұлу әрі дана
    ru: Мудрая и прекрасная, как луна
- name:
    kk: Айерке
    ru: Айерке
  sex: f
  origin: turkic
  meaning:
    kk: Айдай ерке қыз
    ru: Любимица, подобная луне
- name:
    kk: Айжан
    ru: Айжан
  sex: f
  origin: mixed
  meaning:
    kk: Жаны айдай жарық
    ru: С душой, светлой как луна
- name:
    kk: Айзере
    ru: Айзере
  sex: f
  origin: mixed
  meaning:
    kk: Алтындай жарқыраған ай
    ru: Луна, сияющая золотом
- name:
    kk: Айкөркем
    ru: Айкоркем
  sex: f
  origin: turkic
  meaning:
    kk: Айдай көркем
    ru: Изящная, как луна
- name:
    kk: Айкүн
    ru: Айкун
  sex: f
  origin: turkic
  meaning:
    kk: Ай мен күндей көрікті
    ru: Красивая, как луна и солнце
- name:
    kk: Айлин
    ru: Айлин
  sex: f
  origin: turkic
  meaning:
    kk: Айды қоршаған шұғыла
    ru: Сияние вокруг луны
- name:
    kk: Айназ
    ru: Айназ
  sex: f
  origin: mixed
  meaning:
    kk: Айдай назды
    ru: Грациозная, как луна
- name:
    kk: Айнұр
    ru: Айнур
  sex: f
  origin: mixed
  meaning:
    kk: Ай нұры
    ru: Лунный свет
- name:
    kk: Айсұлу
    ru: Айсулу
  sex: f
  origin: turkic
  meaning:
    kk: Айдай сұлу
    ru: Прекрасная, как луна
- name:
    kk: Айтолқын
    ru: Айтолкын
  sex: f
  origin: turkic
  meaning:
    kk: Ай сәулесі түскен толқын
    ru: Волна в лунном свете
- name:
    kk: Айша
    ru: Айша
  sex: f
  origin: arabic
  meaning:
    kk: Өмір сүруші, өміршең
    ru: Живущая, полная жизни
- name:
    kk: Айым
    ru: Айым
  sex: f
  origin: turkic
  meaning:
    kk: Менің айым, ардақтым
    ru: Моя луна, моя дорогая
- name:
    kk: Ақбота
    ru: Акбота
  sex: f
  origin: turkic
  meaning:
    kk: Ақ бота, үйдің еркесі
    ru: Белый верблюжонок, любимица семьи
- name:
    kk: Ақгүл
    ru: Акгуль
  sex: f
  origin: mixed
  meaning:
    kk: Ақ гүл
    ru: Белый цветок
- name:
    kk: Ақерке
    ru: Акерке
  sex: f
  origin: turkic
  meaning:
    kk: Ақжарқын ерке қыз
    ru: Светлая любимица
- name:
    kk: Аққу
    ru: Акку
  sex: f
  origin: turkic
  meaning:
    kk: Аққу құс, пәктік пен адалдық белгісі
    ru: Лебедь, знак чистоты и верности
- name:
    kk: Ақмарал
    ru: Акмарал
  sex: f
  origin: turkic
  meaning:
    kk: Ақ маралдай сымбатты
    ru: Стройная, как белая лань
- name:
    kk: Ақнұр
    ru: Акнур
  sex: f
  origin: mixed
  meaning:
    kk: Ақ сәуле
    ru: Белый, чистый свет
- name:
    kk: Алма
    ru: Алма
  sex: f
  origin: turkic
  meaning:
    kk: Алма жемісі
    ru: Яблоко
- name:
    kk: Алмагүл
    ru: Алмагуль
  sex: f
  origin: mixed
  meaning:
    kk: Алма ағашының гүлі
    ru: Цветок яблони
- name:
    kk: Алтын
    ru: Алтын
  sex: f
  origin: turkic
  meaning:
    kk: Алтындай қымбат
    ru: Дорогая, как золото
- name:
    kk: Алтынай
    ru: Алтынай
  sex: f
  origin: turkic
  meaning:
    kk: Алтын түстес ай
    ru: Золотая луна
- name:
    kk: Алуа
    ru: Алуа
  sex: f
  origin: arabic
  meaning:
    kk: Тәтті тағам
    ru: Сладость, халва
- name:
    kk: Анар
    ru: Анар
  sex: f
  origin: persian
  meaning:
    kk: Анар жемісі
    ru: Плод граната
- name:
    kk: Анастасия
    ru: Анастасия
  sex: f
  origin: greek
  meaning:
    kk: Қайта тірілу
    ru: Воскресение
- name:
    kk: Ангелина
    ru: Ангелина
  sex: f
  origin: greek
  meaning:
    kk: Хабаршы, періштедей
    ru: Вестница, ангельская
- name:
    kk: Анна
    ru: Анна
  sex: f
  origin: hebrew
  meaning:
    kk: Рақым, шапағат
    ru: Милость, благодать
- name:
    kk: Арай
    ru: Арай
  sex: f
  origin: turkic
  meaning:
    kk: Таң шапағы
    ru: Утренняя заря
- name:
    kk: Арайлым
    ru: Арайлым
  sex: f
  origin: turkic
  meaning:
    kk: Таң шапағындай нұрлым
    ru: Моя сияющая, как заря
- name:
    kk: Ару
    ru: Ару
  sex: f
  origin: turkic
  meaning:
    kk: Сұлу, пәк қыз
    ru: Чистая и прекрасная
- name:
    kk: Аружан
    ru: Аружан
  sex: f
  origin: mixed
  meaning:
    kk: Жаны сұлу
    ru: Прекрасная душой
- name:
    kk: Асылым
    ru: Асылым
  sex: f
  origin: mixed
  meaning:
    kk: Менің асылым, қымбаттым
    ru: Моя драгоценная
- name:
    kk: Аяла
    ru: Аяла
  sex: f
  origin: turkic
  meaning:
    kk: «Аялап өсір» деген тілек
    ru: Пожелание «лелей, береги»
- name:
    kk: Аяулым
    ru: Аяулым
  sex: f
  origin: turkic
  meaning:
    kk: Қымбаттым, ардақтым
    ru: Моя дорогая, ненаглядная
- name:
    kk: Әділя
    ru: Адиля
  sex: f
  origin: arabic
  meaning:
    kk: Әділетті
    ru: Справедливая
- name:
    kk: Әзиза
    ru: Азиза
  sex: f
  origin: arabic
  meaning:
    kk: Қадірлі, қымбатты
    ru: Уважаемая, дорогая
- name:
    kk: Әлима
    ru: Алима
  sex: f
  origin: arabic
  meaning:
    kk: Білімді
    ru: Знающая
- name:
    kk: Әлия
    ru: Алия
  sex: f
  origin: arabic
  meaning:
    kk: Мәртебесі биік
    ru: Возвышенная
- name:
    kk: Әмина
    ru: Амина
  sex: f
  origin: arabic
  meaning:
    kk: Сенімді, адал
    ru: Надёжная, верная
- name:
    kk: Әмира
    ru: Амира
  sex: f
  origin: arabic
  meaning:
    kk: Ханшайым, әмірші
    ru: Принцесса, повелительница
- name:
    kk: Әниса
    ru: Аниса
  sex: f
  origin: arabic
  meaning:
    kk: Сырлас дос
    ru: Задушевная подруга
- name:
    kk: Әсел
    ru: Асель
  sex: f
  origin: arabic
  meaning:
    kk: Бал
    ru: Мёд
- name:
    kk: Балауса
    ru: Балауса
  sex: f
  origin: turkic
  meaning:
    kk: Жас, көк өскін
    ru: Юная зелень, нежный росток
- name:
    kk: Балжан
    ru: Балжан
  sex: f
  origin: mixed
  meaning:
    kk: Жаны балдай тәтті
    ru: Медовая душа
- name:
    kk: Балнұр
    ru: Балнур
  sex: f
  origin: mixed
  meaning:
    kk: Балдай тәтті, нұрдай жарық
    ru: Сладкая, как мёд, и светлая, как луч
- name:
    kk: Балым
    ru: Балым
  sex: f
  origin: turkic
  meaning:
    kk: Балдай тәттім
    ru: Моя медовая
- name:
    kk: Бота
    ru: Бота
  sex: f
  origin: turkic
  meaning:
    kk: Түйенің төлі; еркелету сөзі
    ru: Верблюжонок; ласковое обращение
- name:
    kk: Ботагөз
    ru: Ботагоз
  sex: f
  origin: turkic
  meaning:
    kk: Көзі ботаның көзіндей мөлдір
    ru: С глазами, как у верблюжонка
- name:
    kk: Валерия
    ru: Валерия
  sex: f
  origin: latin
  meaning:
    kk: Күшті, дені сау
    ru: Сильная, здоровая
- name:
    kk: Василиса
    ru: Василиса
  sex: f
  origin: greek
  meaning:
    kk: Патша әулетінен шыққан
    ru: Царственная
- name:
    kk: Вера
    ru: Вера
  sex: f
  origin: slavic
  meaning:
    kk: Сенім
    ru: Вера, доверие
- name:
    kk: Виктория
    ru: Виктория
  sex: f
  origin: latin
  meaning:
    kk: Жеңіс
    ru: Победа
- name:
    kk: Гауһар
    ru: Гаухар
  sex: f
  origin: persian
  meaning:
    kk: Асыл тас
    ru: Драгоценный камень
- name:
    kk: Гүлбаһар
    ru: Гульбахар
  sex: f
  origin: persian
  meaning:
    kk: Көктем гүлі
    ru: Весенний цветок
- name:
    kk: Гүлдана
    ru: Гульдана
  sex: f
  origin: persian
  meaning:
    kk: Гүлдей сұлу әрі дана
    ru: Мудрая и красивая, как цветок
- name:
    kk: Гүлжан
    ru: Гульжан
  sex: f
  origin: persian
  meaning:
    kk: Жаны гүлдей
    ru: С душой, как цветок
- name:
    kk: Гүлназ
    ru: Гульназ
  sex: f
  origin: persian
  meaning:
    kk: Гүлдей нәзік, назды
    ru: Нежная, как цветок
- name:
    kk: Гүлнар
    ru: Гульнар
  sex: f
  origin: persian
  meaning:
    kk: Анар гүлі
    ru: Цветок граната
- name:
    kk: Гүлсезім
    ru: Гульсезим
  sex: f
  origin: mixed
  meaning:
    kk: Гүлдей нәзік сезім
    ru: Чувство, нежное как цветок
- name:
    kk: Гүлшат
    ru: Гульшат
  sex: f
  origin: persian
  meaning:
    kk: Шаттық гүлі
    ru: Цветок радости
- name:
    kk: Ғалия
    ru: Галия
  sex: f
  origin: arabic
  meaning:
    kk: Қымбат, бағалы
    ru: Дорогая, ценная
- name:
    kk: Дана
    ru: Дана
  sex: f
  origin: persian
  meaning:
    kk: Ақылды, білгір
    ru: Мудрая
- name:
    kk: Дария
    ru: Дария
  sex: f
  origin: persian
  meaning:
    kk: Үлкен өзен, теңіз
    ru: Большая река, море
- name:
    kk: Диана
    ru: Диана
  sex: f
  origin: latin
  meaning:
    kk: Римдіктердің ай мен аңшылықты жебейтін әйел құдайының есімі
    ru: Имя римской богини луны и охоты
- name:
    kk: Ділара
    ru: Дилара
  sex: f
  origin: persian
  meaning:
    kk: Жүректі қуантатын
    ru: Радующая сердце
- name:
    kk: Ділназ
    ru: Дильназ
  sex: f
  origin: persian
  meaning:
    kk: Нәзік жүректі
    ru: Нежная сердцем
- name:
    kk: Ева
    ru: Ева
  sex: f
  origin: hebrew
  meaning:
    kk: Өмір сыйлаушы
    ru: Дающая жизнь
- name:
    kk: Елизавета
    ru: Елизавета
  sex: f
  origin: hebrew
  meaning:
    kk: Құдай — менің антым
    ru: Бог — моя клятва
- name:
    kk: Еңлік
    ru: Енлик
  sex: f
  origin: turkic
  meaning:
    kk: Биік тауда өсетін еңлікгүл
    ru: Горный цветок эдельвейс
- name:
    kk: Еркежан
    ru: Еркежан
  sex: f
  origin: mixed
  meaning:
    kk: Еркелеткен жан
    ru: Обласканная душа
- name:
    kk: Еркем
    ru: Еркем
  sex: f
  origin: turkic
  meaning:
    kk: Менің еркем
    ru: Моя любимица
- name:
    kk: Жазира
    ru: Жазира
  sex: f
  origin: arabic
  meaning:
    kk: Арабша «арал»; қазақ тілінде кең дала
    ru: По-арабски «остров»; в казахском — степной простор
- name:
    kk: Жамиля
    ru: Джамиля
  sex: f
  origin: arabic
  meaning:
    kk: Көрікті
    ru: Красивая
- name:
    kk: Жансая
    ru: Жансая
  sex: f
  origin: persian
  meaning:
    kk: Жанға сая болатын
    ru: Отрада и приют души
- name:
    kk: Жауқазын
    ru: Жауказын
  sex: f
  origin: turkic
  meaning:
    kk: Ерте көктемде шығатын гүл
    ru: Ранний весенний цветок
- name:
    kk: Жәннат
    ru: Жаннат
  sex: f
  origin: arabic
  meaning:
    kk: Жұмақ бағы
    ru: Райский сад
- name:
    kk: Жұлдыз
    ru: Жулдыз
  sex: f
  origin: turkic
  meaning:
    kk: Көктегі жұлдыз
    ru: Звезда
- name:
    kk: Жібек
    ru: Жибек
  sex: f
  origin: turkic
  meaning:
    kk: Жібектей нәзік
    ru: Нежная, как шёлк
- name:
    kk: Зарина
    ru: Зарина
  sex: f
  origin: persian
  meaning:
    kk: Алтыннан жаралған
    ru: Золотая
- name:
    kk: Зәһра
    ru: Захра
  sex: f
  origin: arabic
  meaning:
    kk: Жарқын жүзді
    ru: Сияющая, светлоликая
- name:
    kk: Злата
    ru: Злата
  sex: f
  origin: slavic
  meaning:
    kk: Алтындай
    ru: Золотая
- name:
    kk: Зоя
    ru: Зоя
  sex: f
  origin: greek
  meaning:
    kk: Өмір
    ru: Жизнь
- name:
    kk: Ирина
    ru: Ирина
  sex: f
  origin: greek
  meaning:
    kk: Тыныштық, бейбітшілік
    ru: Мир, покой
- name:
    kk: Кәмила
    ru: Камила
  sex: f
  origin: arabic
  meaning:
    kk: Кемел, мінсіз
    ru: Совершенная
- name:
    kk: Кәрима
    ru: Карима
  sex: f
  origin: arabic
  meaning:
    kk: Жомарт, мейірбан
    ru: Щедрая, великодушная
- name:
    kk: Кәусар
    ru: Каусар
  sex: f
  origin: arabic
  meaning:
    kk: Молшылық; жұмақтағы бұлақ
    ru: Изобилие; райский источник
- name:
    kk: Көркем
    ru: Коркем
  sex: f
  origin: turkic
  meaning:
    kk: Көрікті, келісті
    ru: Красивая, статная
- name:
    kk: Ксения
    ru: Ксения
  sex: f
  origin: greek
  meaning:
    kk: Қонақжай
    ru: Гостеприимная
- name:
    kk: Күміс
    ru: Кумис
  sex: f
  origin: turkic
  meaning:
    kk: Күмістей таза
    ru: Чистая, как серебро
- name:
    kk: Күнсұлу
    ru: Кунсулу
  sex: f
  origin: turkic
  meaning:
    kk: Күндей сұлу
    ru: Прекрасная, как солнце
- name:
    kk: Қарагөз
    ru: Карагоз
  sex: f
  origin: turkic
  meaning:
    kk: Қара көзді
    ru: Черноглазая
- name:
    kk: Қарақат
    ru: Каракат
  sex: f
  origin: turkic
  meaning:
    kk: Көзі қарақаттай
    ru: С глазами, как чёрная смородина
- name:
    kk: Қарлығаш
    ru: Карлыгаш
  sex: f
  origin: turkic
  meaning:
    kk: Жақсылық жаршысы саналатын құс
    ru: Ласточка, вестница добра
- name:
    kk: Құндыз
    ru: Кундыз
  sex: f
  origin: turkic
  meaning:
    kk: Құндыз терісіндей бағалы
    ru: Драгоценная, как бобровый мех
- name:
    kk: Құралай
    ru: Куралай
  sex: f
  origin: turkic
  meaning:
    kk: Киіктің лағы
    ru: Детёныш сайгака
- name:
    kk: Қызғалдақ
    ru: Кызгалдак
  sex: f
  origin: turkic
  meaning:
    kk: Даланың көктемгі қызыл гүлі
    ru: Тюльпан, весенний цветок степи
- name:
    kk: Лала
    ru: Лала
  sex: f
  origin: persian
  meaning:
    kk: Қызғалдақ
    ru: Тюльпан
- name:
    kk: Латифа
    ru: Латифа
  sex: f
  origin: arabic
  meaning:
    kk: Биязы, мейірімді
    ru: Мягкая, добрая
- name:
    kk: Ләззат
    ru: Ляззат
  sex: f
  origin: arabic
  meaning:
    kk: Рақат, сүйініш
    ru: Наслаждение, отрада
- name:
    kk: Ләйлә
    ru: Лейла
  sex: f
  origin: arabic
  meaning:
    kk: Түн
    ru: Ночь
- name:
    kk: Маргарита
    ru: Маргарита
  sex: f
  origin: greek
  meaning:
    kk: Інжу
    ru: Жемчужина
- name:
    kk: Маржан
    ru: Маржан
  sex: f
  origin: arabic
  meaning:
    kk: Теңіз маржаны, ұсақ інжу
    ru: Коралл, мелкий жемчуг
- name:
    kk: Марина
    ru: Марина
  sex: f
  origin: latin
  meaning:
    kk: Теңіз қызы
    ru: Морская
- name:
    kk: Мәлика
    ru: Малика
  sex: f
  origin: arabic
  meaning:
    kk: Патшайым
    ru: Царица
- name:
    kk: Мәриям
    ru: Марьям
  sex: f
  origin: hebrew
  meaning:
    kk: Иса пайғамбардың анасының есімі
    ru: Имя матери пророка Исы
- name:
    kk: Медина
    ru: Медина
  sex: f
  origin: arabic
  meaning:
    kk: Қала; қасиетті Мәдина қаласының аты
    ru: Город; имя священной Медины
- name:
    kk: Меруерт
    ru: Меруерт
  sex: f
  origin: persian
  meaning:
    kk: Інжу
    ru: Жемчуг
- name:
    kk: Милана
    ru: Милана
  sex: f
  origin: slavic
  meaning:
    kk: Сүйкімді
    ru: Милая
- name:
    kk: Мирослава
    ru: Мирослава
  sex: f
  origin: slavic
  meaning:
    kk: Бейбітшілік пен даңқ
    ru: Мир и слава
- name:
    kk: Мөлдір
    ru: Молдир
  sex: f
  origin: turkic
  meaning:
    kk: Тұнық, таза
    ru: Прозрачная, чистая
- name:
    kk: Мүнира
    ru: Мунира
  sex: f
  origin: arabic
  meaning:
    kk: Нұр шашқан
    ru: Излучающая свет
- name:
    kk: Нағима
    ru: Нагима
  sex: f
  origin: arabic
  meaning:
    kk: Рақат, берекелі өмір
    ru: Блаженство, благополучие
- name:
    kk: Надежда
    ru: Надежда
  sex: f
  origin: slavic
  meaning:
    kk: Үміт
    ru: Надежда, упование
- name:
    kk: Назерке
    ru: Назерке
  sex: f
  origin: mixed
  meaning:
    kk: Назды, ерке қыз
    ru: Нежная любимица
- name:
    kk: Наргиз
    ru: Наргиз
  sex: f
  origin: persian
  meaning:
    kk: Нәркес гүлі
    ru: Нарцисс
- name:
    kk: Нәзифа
    ru: Назифа
  sex: f
  origin: arabic
  meaning:
    kk: Кіршіксіз
    ru: Чистая, незапятнанная
- name:
    kk: Нәзік
    ru: Назик
  sex: f
  origin: persian
  meaning:
    kk: Үлбіреген, биязы
    ru: Нежная, тонкая
- name:
    kk: Нәсиба
    ru: Насиба
  sex: f
  origin: arabic
  meaning:
    kk: Несібе, үлес
    ru: Доля, счастливый удел
- name:
    kk: Нұрай
    ru: Нурай
  sex: f
  origin: mixed
  meaning:
    kk: Нұрлы ай
    ru: Светлая луна
- name:
    kk: Нұргүл
    ru: Нургуль
  sex: f
  origin: mixed
  meaning:
    kk: Нұрлы гүл
    ru: Лучезарный цветок
- name:
    kk: Нұрия
    ru: Нурия
  sex: f
  origin: arabic
  meaning:
    kk: Нұрлы
    ru: Светлая, лучезарная
- name:
    kk: Перизат
    ru: Перизат
  sex: f
  origin: persian
  meaning:
    kk: Періден туғандай сұлу
    ru: Прекрасная, как дочь пери
- name:
    kk: Рабиға
    ru: Рабига
  sex: f
  origin: arabic
  meaning:
    kk: Төртінші
    ru: Четвёртая
- name:
    kk: Раушан
    ru: Раушан
  sex: f
  origin: persian
  meaning:
    kk: Жарық; қазақ тілінде гүл атауы
    ru: Светлая; в казахском также роза
- name:
    kk: Сабира
    ru: Сабира
  sex: f
  origin: arabic
  meaning:
    kk: Сабырлы
    ru: Терпеливая
- name:
    kk: Сағида
    ru: Саида
  sex: f
  origin: arabic
  meaning:
    kk: Бақытты
    ru: Счастливая
- name:
    kk: Салтанат
    ru: Салтанат
  sex: f
  origin: arabic
  meaning:
    kk: Сән-салтанат, айбын
    ru: Торжество, величие
- name:
    kk: Самал
    ru: Самал
  sex: f
  origin: arabic
  meaning:
    kk: Қоңыр салқын жел
    ru: Лёгкий прохладный ветер
- name:
    kk: Самира
    ru: Самира
  sex: f
  origin: arabic
  meaning:
    kk: Әңгімелес серік
    ru: Собеседница
- name:
    kk: Сара
    ru: Сара
  sex: f
  origin: hebrew
  meaning:
    kk: Бекзат ханым
    ru: Знатная госпожа
- name:
    kk: Сафия
    ru: Сафия
  sex: f
  origin: arabic
  meaning:
    kk: Таза, таңдаулы
    ru: Чистая, избранная
- name:
    kk: Сәлима
    ru: Салима
  sex: f
  origin: arabic
  meaning:
    kk: Аман-сау
    ru: Здоровая, невредимая
- name:
    kk: Светлана
    ru: Светлана
  sex: f
  origin: slavic
  meaning:
    kk: Жарқын
    ru: Светлая
- name:
    kk: Сезім
    ru: Сезим
  sex: f
  origin: turkic
  meaning:
    kk: Жүрек сезімі
    ru: Сердечное чувство
- name:
    kk: София
    ru: София
  sex: f
  origin: greek
  meaning:
    kk: Даналық
    ru: Мудрость
- name:
    kk: Сұлушаш
    ru: Сулушаш
  sex: f
  origin: turkic
  meaning:
    kk: Шашы әдемі
    ru: С красивыми волосами
- name:
    kk: Сырғалым
    ru: Сыргалым
  sex: f
  origin: turkic
  meaning:
    kk: Сырға таққан аруым
    ru: Моя красавица в серьгах
- name:
    kk: Таңсұлу
    ru: Тансулу
  sex: f
  origin: turkic
  meaning:
    kk: Атқан таңдай сұлу
    ru: Прекрасная, как рассвет
- name:
    kk: Таңшолпан
    ru: Таншолпан
  sex: f
  origin: turkic
  meaning:
    kk: Таң алдында туатын жұлдыз
    ru: Предрассветная звезда
- name:
    kk: Толғанай
    ru: Толганай
  sex: f
  origin: turkic
  meaning:
    kk: Толған ай
    ru: Полная луна
- name:
    kk: Толқын
    ru: Толкын
  sex: f
  origin: turkic
  meaning:
    kk: Су толқыны
    ru: Волна
- name:
    kk: Томирис
    ru: Томирис
  sex: f
  origin: other
  meaning:
    kk: Массагет патшайымының есімі
    ru: Имя царицы массагетов
- name:
    kk: Ұмай
    ru: Умай
  sex: f
  origin: turkic
  meaning:
    kk: Көне түркілерде ана мен баланың жебеушісі
    ru: Покровительница матерей и детей у древних тюрков
- name:
    kk: Фарида
    ru: Фарида
  sex: f
  origin: arabic
  meaning:
    kk: Теңдесі жоқ
    ru: Несравненная
- name:
    kk: Фариза
    ru: Фариза
  sex: f
  origin: arabic
  meaning:
    kk: Парыз, қасиетті міндет
    ru: Священный долг
- name:
    kk: Фатима
    ru: Фатима
  sex: f
  origin: arabic
  meaning:
    kk: Емшектен шыққан; пайғамбар қызының есімі
    ru: Отнятая от груди; имя дочери пророка
- name:
    kk: Феруза
    ru: Феруза
  sex: f
  origin: persian
  meaning:
    kk: Көгілдір асыл тас
    ru: Бирюза
- name:
    kk: Хабиба
    ru: Хабиба
  sex: f
  origin: arabic
  meaning:
    kk: Сүйікті
    ru: Любимая
- name:
    kk: Хадиша
    ru: Хадиша
  sex: f
  origin: arabic
  meaning:
    kk: Ерте туған; пайғамбардың алғашқы жарының есімі
    ru: Рождённая раньше срока; имя первой жены пророка
- name:
    kk: Халима
    ru: Халима
  sex: f
  origin: arabic
  meaning:
    kk: Жұмсақ мінезді
    ru: Кроткая
- name:
    kk: Шолпан
    ru: Шолпан
  sex: f
  origin: turkic
  meaning:
    kk: Таң жұлдызы
    ru: Венера, утренняя звезда
- name:
    kk: Шұғыла
    ru: Шугыла
  sex: f
  origin: arabic
  meaning:
    kk: Жарқыраған сәуле
    ru: Сияние, отблеск
- name:
    kk: Шынар
    ru: Шынар
  sex: f
  origin: persian
  meaning:
    kk: Шынар ағашындай сымбатты
    ru: Стройная, как чинара
- name:
    kk: Шырын
    ru: Шырын
  sex: f
  origin: persian
  meaning:
    kk: Тәтті
    ru: Сладкая
- name:
    kk: Інжу
    ru: Инжу
  sex: f
  origin: turkic
  meaning:
    kk: Меруерт, теңіз асылы
    ru: Жемчужина
- name:
    kk: Эмма
    ru: Эмма
  sex: f
  origin: other
  meaning:
    kk: Көне герман тілінде «бүтін, түгел»
    ru: От древнегерманского «целая, всеобъемлющая»
- name:
    kk: Ясмин
    ru: Ясмин
  sex: f
  origin: persian
  meaning:
    kk: Жасмин гүлі
    ru: Цветок жасмина
