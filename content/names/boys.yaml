- name:
    kk: Абай
    ru: Абай
  sex: m
  origin: turkic
  meaning:
    kk: Сақ, байқампаз; ұлы ақынның есімі
    ru: Осмотрительный; имя великого поэта
- name:
    kk: Абдулла
    ru: Абдулла
  sex: m
  origin: arabic
  meaning:
    kk: Алланың құлы
    ru: Раб Аллаха
- name:
    kk: Абзал
    ru: Абзал
  sex: m
  origin: arabic
  meaning:
    kk: Ең жақсы, ардақты
    ru: Лучший, достойнейший
- name:
    kk: Азамат
    ru: Азамат
  sex: m
  origin: arabic
  meaning:
    kk: Арабша «ұлылық»; қазақ тілінде ер жеткен жігіт
    ru: По-арабски «величие»; в казахском — достойный мужчина
- name:
    kk: Азат
    ru: Азат
  sex: m
  origin: persian
  meaning:
    kk: Еркін, тәуелсіз
    ru: Вольный, независимый
- name:
    kk: Айбек
    ru: Айбек
  sex: m
  origin: turkic
  meaning:
    kk: Айдай жарқын бек
    ru: Бек, светлый как луна
- name:
    kk: Айдар
    ru: Айдар
  sex: m
  origin: turkic
  meaning:
    kk: Ұл баланың төбесіне қоятын шаш
    ru: Прядь, которую оставляли мальчику на макушке
- name:
    kk: Айдос
    ru: Айдос
  sex: m
  origin: mixed
  meaning:
    kk: Айдай жарқын дос
    ru: Друг, светлый как луна
- name:
    kk: Айдын
    ru: Айдын
  sex: m
  origin: turkic
  meaning:
    kk: Шалқар су беті; жарық
    ru: Водный простор; светлый
- name:
    kk: Айсұлтан
    ru: Айсултан
  sex: m
  origin: mixed
  meaning:
    kk: Айдай жарқын сұлтан
    ru: Султан, светлый как луна
- name:
    kk: Акрам
    ru: Акрам
  sex: m
  origin: arabic
  meaning:
    kk: Аса жомарт
    ru: Самый щедрый
- name:
    kk: Ақжол
    ru: Акжол
  sex: m
  origin: turkic
  meaning:
    kk: Жолы ашық болсын деген тілек
    ru: Пожелание светлого пути
- name:
    kk: Алдияр
    ru: Алдияр
  sex: m
  origin: mixed
  meaning:
    kk: Ханға айтылатын құрмет сөзі
    ru: Почтительное обращение к хану
- name:
    kk: Александр
    ru: Александр
  sex: m
  origin: greek
  meaning:
    kk: Адамдарды қорғаушы
    ru: Защитник людей
- name:
    kk: Алексей
    ru: Алексей
  sex: m
  origin: greek
  meaning:
    kk: Қорғаушы
    ru: Защитник
- name:
    kk: Алихан
    ru: Алихан
  sex: m
  origin: mixed
  meaning:
    kk: Мәртебелі хан
    ru: Возвышенный хан
- name:
    kk: Алпамыс
    ru: Алпамыс
  sex: m
  origin: turkic
  meaning:
    kk: Батырлар жыры қаһарманының есімі
    ru: Имя героя богатырского эпоса
- name:
    kk: Алтай
    ru: Алтай
  sex: m
  origin: turkic
  meaning:
    kk: Алтай тауының атымен қойылған
    ru: По названию Алтайских гор
- name:
    kk: Алтынбек
    ru: Алтынбек
  sex: m
  origin: turkic
  meaning:
    kk: Алтындай қымбат бек
    ru: Золотой бек
- name:
    kk: Аман
    ru: Аман
  sex: m
  origin: arabic
  meaning:
    kk: Есен-сау
    ru: Невредимый
- name:
    kk: Аманжол
    ru: Аманжол
  sex: m
  origin: mixed
  meaning:
    kk: Жолы аман болсын деген тілек
    ru: Пожелание благополучного пути
- name:
    kk: Андрей
    ru: Андрей
  sex: m
  origin: greek
  meaning:
    kk: Ержүрек
    ru: Храбрый, мужественный
- name:
    kk: Арман
    ru: Арман
  sex: m
  origin: persian
  meaning:
    kk: Асыл тілек
    ru: Мечта
- name:
    kk: Арсен
    ru: Арсен
  sex: m
  origin: greek
  meaning:
    kk: Ер мінезді
    ru: Мужественный
- name:
    kk: Арыстан
    ru: Арыстан
  sex: m
  origin: turkic
  meaning:
    kk: Арыстандай айбатты
    ru: Грозный, как лев
- name:
    kk: Асылхан
    ru: Асылхан
  sex: m
  origin: mixed
  meaning:
    kk: Асыл текті хан
    ru: Благородный хан
- name:
    kk: Ахмет
    ru: Ахмет
  sex: m
  origin: arabic
  meaning:
    kk: Ең мақтаулы
    ru: Самый достойный похвалы
- name:
    kk: Әділ
    ru: Адиль
  sex: m
  origin: arabic
  meaning:
    kk: Турашыл
    ru: Справедливый
- name:
    kk: Әділет
    ru: Адилет
  sex: m
  origin: arabic
  meaning:
    kk: Әділдік
    ru: Справедливость
- name:
    kk: Әзиз
    ru: Азиз
  sex: m
  origin: arabic
  meaning:
    kk: Қадірлі, құдіретті
    ru: Дорогой, могущественный
- name:
    kk: Әли
    ru: Али
  sex: m
  origin: arabic
  meaning:
    kk: Мәртебелі, биік
    ru: Возвышенный
- name:
    kk: Әлім
    ru: Алим
  sex: m
  origin: arabic
  meaning:
    kk: Білімді, ғалым
    ru: Знающий, учёный
- name:
    kk: Әмір
    ru: Амир
  sex: m
  origin: arabic
  meaning:
    kk: Билеуші
    ru: Правитель
- name:
    kk: Әмірхан
    ru: Амирхан
  sex: m
  origin: mixed
  meaning:
    kk: «Әмір» мен «хан» сөздерінен, билеуші
    ru: От слов «эмир» и «хан», правитель
- name:
    kk: Әнуар
    ru: Ануар
  sex: m
  origin: arabic
  meaning:
    kk: Аса нұрлы
    ru: Самый светлый
- name:
    kk: Бақтияр
    ru: Бахтияр
  sex: m
  origin: persian
  meaning:
    kk: Бағы жанған
    ru: Счастливый, удачливый
- name:
    kk: Батыр
    ru: Батыр
  sex: m
  origin: turkic
  meaning:
    kk: Ержүрек, қаһарман
    ru: Герой, храбрец
- name:
    kk: Бауыржан
    ru: Бауыржан
  sex: m
  origin: mixed
  meaning:
    kk: Жанашыр бауыр
    ru: Родная душа, брат
- name:
    kk: Бейбарыс
    ru: Бейбарыс
  sex: m
  origin: turkic
  meaning:
    kk: Барыстай бек; Мысыр сұлтанының есімі
    ru: Бек-барс; имя султана Египта
- name:
    kk: Бекарыс
    ru: Бекарыс
  sex: m
  origin: turkic
  meaning:
    kk: Елге тірек болар бек
    ru: Бек, опора народа
- name:
    kk: Бекжан
    ru: Бекжан
  sex: m
  origin: mixed
  meaning:
    kk: Жаны бектей текті
    ru: Благородная душа
- name:
    kk: Бекзат
    ru: Бекзат
  sex: m
  origin: mixed
  meaning:
    kk: Бек тұқымы, текті
    ru: Потомок бека, благородный
- name:
    kk: Бекнұр
    ru: Бекнур
  sex: m
  origin: mixed
  meaning:
    kk: Нұрлы бек
    ru: Светлый бек
- name:
    kk: Бектас
    ru: Бектас
  sex: m
  origin: turkic
  meaning:
    kk: Тастай берік
    ru: Твёрдый, как камень
- name:
    kk: Берік
    ru: Берик
  sex: m
  origin: turkic
  meaning:
    kk: Мықты, төзімді
    ru: Крепкий, стойкий
- name:
    kk: Богдан
    ru: Богдан
  sex: m
  origin: slavic
  meaning:
    kk: Құдай берген
    ru: Данный Богом
- name:
    kk: Болат
    ru: Болат
  sex: m
  origin: persian
  meaning:
    kk: Шыңдалған құрыш
    ru: Закалённая сталь
- name:
    kk: Бүркіт
    ru: Буркит
  sex: m
  origin: turkic
  meaning:
    kk: Қыран құс
    ru: Беркут
- name:
    kk: Владислав
    ru: Владислав
  sex: m
  origin: slavic
  meaning:
    kk: Даңқ иесі
    ru: Владеющий славой
- name:
    kk: Георгий
    ru: Георгий
  sex: m
  origin: greek
  meaning:
    kk: Диқан
    ru: Земледелец
- name:
    kk: Давид
    ru: Давид
  sex: m
  origin: hebrew
  meaning:
    kk: Сүйікті
    ru: Любимый
- name:
    kk: Даниял
    ru: Даниял
  sex: m
  origin: hebrew
  meaning:
    kk: Құдай — менің төрешім
    ru: Бог — мой судья
- name:
    kk: Дархан
    ru: Дархан
  sex: m
  origin: turkic
  meaning:
    kk: Кеңпейіл, жомарт
    ru: Щедрый, с широкой душой
- name:
    kk: Дастан
    ru: Дастан
  sex: m
  origin: persian
  meaning:
    kk: Жыр, хикая
    ru: Эпос, сказание
- name:
    kk: Дәулет
    ru: Даулет
  sex: m
  origin: arabic
  meaning:
    kk: Байлық, бақ
    ru: Достаток, счастье
- name:
    kk: Дидар
    ru: Дидар
  sex: m
  origin: persian
  meaning:
    kk: Жүз, жүздесу
    ru: Облик, встреча
- name:
    kk: Ділшат
    ru: Дильшат
  sex: m
  origin: persian
  meaning:
    kk: Көңілі шат
    ru: С радостным сердцем
- name:
    kk: Еламан
    ru: Еламан
  sex: m
  origin: mixed
  meaning:
    kk: «Ел аман болсын» деген тілек
    ru: Пожелание благополучия народу
- name:
    kk: Елдос
    ru: Елдос
  sex: m
  origin: mixed
  meaning:
    kk: Елдің досы
    ru: Друг народа
- name:
    kk: Елжан
    ru: Елжан
  sex: m
  origin: mixed
  meaning:
    kk: Елдің жаны
    ru: Душа народа
- name:
    kk: Елнұр
    ru: Елнур
  sex: m
  origin: mixed
  meaning:
    kk: Елдің нұры
    ru: Свет народа
- name:
    kk: Ерасыл
    ru: Ерасыл
  sex: m
  origin: mixed
  meaning:
    kk: Асыл текті ер
    ru: Благородный герой
- name:
    kk: Ербол
    ru: Ербол
  sex: m
  origin: turkic
  meaning:
    kk: «Ер бол» деген тілек
    ru: Пожелание «будь мужественным»
- name:
    kk: Ержан
    ru: Ержан
  sex: m
  origin: mixed
  meaning:
    kk: Ер мінезді жан
    ru: Мужественная душа
- name:
    kk: Еркебұлан
    ru: Еркебулан
  sex: m
  origin: turkic
  meaning:
    kk: Еркелеп, бұла өскен
    ru: Выросший в ласке и на воле
- name:
    kk: Еркін
    ru: Еркин
  sex: m
  origin: turkic
  meaning:
    kk: Азат, ерікті
    ru: Свободный
- name:
    kk: Ерлан
    ru: Ерлан
  sex: m
  origin: turkic
  meaning:
    kk: Ержүрек ұлан
    ru: Отважный юноша
- name:
    kk: Ернұр
    ru: Ернур
  sex: m
  origin: mixed
  meaning:
    kk: Нұрлы ер
    ru: Светлый герой
- name:
    kk: Ерсұлтан
    ru: Ерсултан
  sex: m
  origin: mixed
  meaning:
    kk: Ержүрек билеуші
    ru: Отважный правитель
- name:
    kk: Есен
    ru: Есен
  sex: m
  origin: turkic
  meaning:
    kk: Аман, дені сау
    ru: Здоровый, благополучный
- name:
    kk: Ескендір
    ru: Искандер
  sex: m
  origin: greek
  meaning:
    kk: Адамдарды қорғаушы; Александр есімінің шығыстық түрі
    ru: Защитник людей; восточная форма имени Александр
- name:
    kk: Жалын
    ru: Жалын
  sex: m
  origin: turkic
  meaning:
    kk: Оттай жалынды
    ru: Пламенный
- name:
    kk: Жанболат
    ru: Жанболат
  sex: m
  origin: persian
  meaning:
    kk: Жаны болаттай берік
    ru: С душой, крепкой как сталь
- name:
    kk: Жандос
    ru: Жандос
  sex: m
  origin: persian
  meaning:
    kk: Жан дос
    ru: Задушевный друг
- name:
    kk: Жәлел
    ru: Жалел
  sex: m
  origin: arabic
  meaning:
    kk: Ұлы, айбынды
    ru: Великий, величественный
- name:
    kk: Жәңгір
    ru: Жангир
  sex: m
  origin: persian
  meaning:
    kk: Әлемді бағындырушы
    ru: Покоритель мира
- name:
    kk: Жеңіс
    ru: Женис
  sex: m
  origin: turkic
  meaning:
    kk: Жеңіске жетсін деген тілек
    ru: Пожелание победы
- name:
    kk: Жолбарыс
    ru: Жолбарыс
  sex: m
  origin: turkic
  meaning:
    kk: Жолбарыстай қайратты
    ru: Сильный, как тигр
- name:
    kk: Жомарт
    ru: Жомарт
  sex: m
  origin: persian
  meaning:
    kk: Қолы ашық
    ru: Щедрый
- name:
    kk: Жүсіп
    ru: Жусуп
  sex: m
  origin: hebrew
  meaning:
    kk: Құдай еселей берсін
    ru: Бог приумножит
- name:
    kk: Ибраһим
    ru: Ибрагим
  sex: m
  origin: hebrew
  meaning:
    kk: Халықтардың атасы
    ru: Отец народов
- name:
    kk: Иван
    ru: Иван
  sex: m
  origin: hebrew
  meaning:
    kk: Құдай рақым етті
    ru: Бог помиловал
- name:
    kk: Ислам
    ru: Ислам
  sex: m
  origin: arabic
  meaning:
    kk: Құдайға мойынсұну
    ru: Покорность Богу
- name:
    kk: Кәрім
    ru: Карим
  sex: m
  origin: arabic
  meaning:
    kk: Жомарт
    ru: Щедрый
- name:
    kk: Кемел
    ru: Кемел
  sex: m
  origin: arabic
  meaning:
    kk: Толысқан, жетілген
    ru: Зрелый, совершенный
- name:
    kk: Константин
    ru: Константин
  sex: m
  origin: latin
  meaning:
    kk: Тұрақты, табанды
    ru: Постоянный, стойкий
- name:
    kk: Қайрат
    ru: Кайрат
  sex: m
  origin: arabic
  meaning:
    kk: Күш, жігер
    ru: Сила, рвение
- name:
    kk: Қанат
    ru: Канат
  sex: m
  origin: turkic
  meaning:
    kk: Құс қанаты; сүйеніш
    ru: Крыло; опора
- name:
    kk: Қасым
    ru: Касым
  sex: m
  origin: arabic
  meaning:
    kk: Үлестіруші
    ru: Раздающий, делящийся
- name:
    kk: Қуаныш
    ru: Куаныш
  sex: m
  origin: turkic
  meaning:
    kk: Шаттық
    ru: Радость
- name:
    kk: Қуат
    ru: Куат
  sex: m
  origin: arabic
  meaning:
    kk: Күш-қуат
    ru: Мощь
- name:
    kk: Қыран
    ru: Кыран
  sex: m
  origin: turkic
  meaning:
    kk: Алғыр бүркіт
    ru: Зоркий орёл
- name:
    kk: Максим
    ru: Максим
  sex: m
  origin: latin
  meaning:
    kk: Ең ұлы
    ru: Величайший
- name:
    kk: Мақсат
    ru: Максат
  sex: m
  origin: arabic
  meaning:
    kk: Көздеген мұрат
    ru: Цель
- name:
    kk: Мансұр
    ru: Мансур
  sex: m
  origin: arabic
  meaning:
    kk: Жеңіске жеткен
    ru: Победоносный
- name:
    kk: Матвей
    ru: Матвей
  sex: m
  origin: hebrew
  meaning:
    kk: Жаратқанның тартуы
    ru: Дар Господа
- name:
    kk: Мәлік
    ru: Малик
  sex: m
  origin: arabic
  meaning:
    kk: Патша
    ru: Царь
- name:
    kk: Медет
    ru: Медет
  sex: m
  origin: arabic
  meaning:
    kk: Демеу, көмек
    ru: Поддержка, помощь
- name:
    kk: Мерген
    ru: Мерген
  sex: m
  origin: turkic
  meaning:
    kk: Құралайды көзге атқан
    ru: Меткий стрелок
- name:
    kk: Мирас
    ru: Мирас
  sex: m
  origin: arabic
  meaning:
    kk: Мұра
    ru: Наследие
- name:
    kk: Мирон
    ru: Мирон
  sex: m
  origin: greek
  meaning:
    kk: Хош иісті май
    ru: Благовонное масло, миро
- name:
    kk: Михаил
    ru: Михаил
  sex: m
  origin: hebrew
  meaning:
    kk: «Құдайға кім тең келер?»
    ru: «Кто подобен Богу?»
- name:
    kk: Мұрат
    ru: Мурат
  sex: m
  origin: arabic
  meaning:
    kk: Тілек, асыл арман
    ru: Желанный, заветная цель
- name:
    kk: Мұстафа
    ru: Мустафа
  sex: m
  origin: arabic
  meaning:
    kk: Таңдап алынған
    ru: Избранный
- name:
    kk: Мұхаммед
    ru: Мухаммед
  sex: m
  origin: arabic
  meaning:
    kk: Мақтауға лайық; пайғамбардың есімі
    ru: Восхваляемый; имя пророка
- name:
    kk: Мұхтар
    ru: Мухтар
  sex: m
  origin: arabic
  meaning:
    kk: Таңдаулы, ерікті
    ru: Избранный, свободный в выборе
- name:
    kk: Наурыз
    ru: Наурыз
  sex: m
  origin: persian
  meaning:
    kk: Жаңа күн; көктем мерекесінде туған
    ru: Новый день; рождённый в праздник весны
- name:
    kk: Никита
    ru: Никита
  sex: m
  origin: greek
  meaning:
    kk: Жеңімпаз
    ru: Победитель
- name:
    kk: Нұрасыл
    ru: Нурасыл
  sex: m
  origin: arabic
  meaning:
    kk: Асыл нұр
    ru: Благородный свет
- name:
    kk: Нұрәли
    ru: Нурали
  sex: m
  origin: arabic
  meaning:
    kk: Әлидің нұры, асқақ нұр
    ru: Свет Али, высокий свет
- name:
    kk: Нұрбол
    ru: Нурбол
  sex: m
  origin: mixed
  meaning:
    kk: «Нұрлы бол» деген тілек
    ru: Пожелание «будь светом»
- name:
    kk: Нұрдәулет
    ru: Нурдаулет
  sex: m
  origin: arabic
  meaning:
    kk: Нұрлы бақ-дәулет
    ru: Светлое счастье и достаток
- name:
    kk: Нұржан
    ru: Нуржан
  sex: m
  origin: mixed
  meaning:
    kk: Жаны нұрлы
    ru: Светлая душа
- name:
    kk: Нұрислам
    ru: Нурислам
  sex: m
  origin: arabic
  meaning:
    kk: Ислам нұры
    ru: Свет ислама
- name:
    kk: Нұрлан
    ru: Нурлан
  sex: m
  origin: mixed
  meaning:
    kk: Нұрлы, жарқыраған
    ru: Сияющий
- name:
    kk: Олжас
    ru: Олжас
  sex: m
  origin: turkic
  meaning:
    kk: '«Олжа» сөзінен: табыс, сый'
    ru: 'От слова «олжа»: находка, дар'
- name:
    kk: Омар
    ru: Омар
  sex: m
  origin: arabic
  meaning:
    kk: Ғұмыры ұзақ
    ru: Долго живущий
- name:
    kk: Өркен
    ru: Оркен
  sex: m
  origin: turkic
  meaning:
    kk: Жас бұтақ, ұрпақ
    ru: Молодой побег, потомок
- name:
    kk: Павел
    ru: Павел
  sex: m
  origin: latin
  meaning:
    kk: Кішкентай, қарапайым
    ru: Малый, скромный
- name:
    kk: Рамазан
    ru: Рамазан
  sex: m
  origin: arabic
  meaning:
    kk: Ораза айында туған
    ru: Рождённый в месяц поста
- name:
    kk: Расул
    ru: Расул
  sex: m
  origin: arabic
  meaning:
    kk: Елші
    ru: Посланник
- name:
    kk: Рахым
    ru: Рахим
  sex: m
  origin: arabic
  meaning:
    kk: Мейірімді
    ru: Милосердный
- name:
    kk: Рашид
    ru: Рашид
  sex: m
  origin: arabic
  meaning:
    kk: Тура жолдағы, парасатты
    ru: Идущий верным путём, разумный
- name:
    kk: Роман
    ru: Роман
  sex: m
  origin: latin
  meaning:
    kk: Римдік
    ru: Римлянин
- name:
    kk: Рүстем
    ru: Рустем
  sex: m
  origin: persian
  meaning:
    kk: «Шаһнама» батырының есімі
    ru: Имя богатыря из «Шахнаме»
- name:
    kk: Сабыр
    ru: Сабыр
  sex: m
  origin: arabic
  meaning:
    kk: Шыдам, төзім
    ru: Терпение
- name:
    kk: Самат
    ru: Самат
  sex: m
  origin: arabic
  meaning:
    kk: Мәңгі, тұрақты
    ru: Вечный, постоянный
- name:
    kk: Санжар
    ru: Санжар
  sex: m
  origin: turkic
  meaning:
    kk: Түйреп өтетін, өткір
    ru: Пронзающий
- name:
    kk: Сардар
    ru: Сардар
  sex: m
  origin: persian
  meaning:
    kk: Қолбасшы
    ru: Полководец
- name:
    kk: Серік
    ru: Серик
  sex: m
  origin: arabic
  meaning:
    kk: Жолдас, сүйеніш
    ru: Спутник, опора
- name:
    kk: Сұлтан
    ru: Султан
  sex: m
  origin: arabic
  meaning:
    kk: Әмірші
    ru: Властитель
- name:
    kk: Сұңқар
    ru: Сункар
  sex: m
  origin: turkic
  meaning:
    kk: Қырағы, текті құс
    ru: Сокол
- name:
    kk: Сүлеймен
    ru: Сулейман
  sex: m
  origin: hebrew
  meaning:
    kk: Бейбіт
    ru: Мирный
- name:
    kk: Талғат
    ru: Талгат
  sex: m
  origin: arabic
  meaning:
    kk: Көрікті жүз
    ru: Прекрасный облик
- name:
    kk: Таңат
    ru: Танат
  sex: m
  origin: turkic
  meaning:
    kk: Таң ата туған
    ru: Рождённый на рассвете
- name:
    kk: Тахир
    ru: Тахир
  sex: m
  origin: arabic
  meaning:
    kk: Таза, пәк
    ru: Чистый
- name:
    kk: Темір
    ru: Темир
  sex: m
  origin: turkic
  meaning:
    kk: Темірдей берік
    ru: Крепкий, как железо
- name:
    kk: Темірлан
    ru: Темирлан
  sex: m
  origin: turkic
  meaning:
    kk: «Темір» сөзінен; Әмір Темірдің есімі
    ru: От слова «железо»; имя эмира Тимура
- name:
    kk: Тимофей
    ru: Тимофей
  sex: m
  origin: greek
  meaning:
    kk: Құдайды қастерлейтін
    ru: Почитающий Бога
- name:
    kk: Тимур
    ru: Тимур
  sex: m
  origin: turkic
  meaning:
    kk: «Темір» сөзінен
    ru: От слова «железо»
- name:
    kk: Төлеген
    ru: Толеген
  sex: m
  origin: turkic
  meaning:
    kk: Орнын толтырған; «Қыз Жібек» жырының кейіпкері
    ru: Восполнивший; герой поэмы «Кыз Жибек»
- name:
    kk: Ұлан
    ru: Улан
  sex: m
  origin: turkic
  meaning:
    kk: Жас жігіт
    ru: Юноша
- name:
    kk: Ұлықбек
    ru: Улукбек
  sex: m
  origin: turkic
  meaning:
    kk: Ұлы бек
    ru: Великий бек
- name:
    kk: Фёдор
    ru: Фёдор
  sex: m
  origin: greek
  meaning:
    kk: Құдайдың сыйы
    ru: Божий дар
- name:
    kk: Хакім
    ru: Хаким
  sex: m
  origin: arabic
  meaning:
    kk: Данышпан
    ru: Мудрец
- name:
    kk: Хамза
    ru: Хамза
  sex: m
  origin: arabic
  meaning:
    kk: Арыстан, қайратты
    ru: Лев, сильный
- name:
    kk: Хасан
    ru: Хасан
  sex: m
  origin: arabic
  meaning:
    kk: Көркем, жақсы
    ru: Красивый, хороший
- name:
    kk: Шыңғыс
    ru: Шынгыс
  sex: m
  origin: other
  meaning:
    kk: Шыңғыс ханның есімінен
    ru: По имени Чингисхана
- name:
    kk: Ысмайыл
    ru: Исмаил
  sex: m
  origin: hebrew
  meaning:
    kk: Құдай естиді
    ru: Бог слышит
- name:
    kk: Ілияс
    ru: Ильяс
  sex: m
  origin: hebrew
  meaning:
    kk: Менің Құдайым — Жаратқан Ие
    ru: Мой Бог — Господь
- name:
    kk: Эрик
    ru: Эрик
  sex: m
  origin: other
  meaning:
    kk: Көне скандинав тілінде «мәңгі билеуші»
    ru: От древнескандинавского «вечный правитель»
- name:
    kk: Ярослав
    ru: Ярослав
  sex: m
  origin: slavic
  meaning:
    kk: Қуатты әрі даңқты
    ru: Сильный и славный
