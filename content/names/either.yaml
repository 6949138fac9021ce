- name:
    kk: Ақжан
    ru: Акжан
  sex: u
  origin: mixed
  meaning:
    kk: Жаны таза
    ru: Чистая душа
- name:
    kk: Ақтілек
    ru: Актилек
  sex: u
  origin: turkic
  meaning:
    kk: Ақ ниетті тілек
    ru: Доброе пожелание
- name:
    kk: Ардақ
    ru: Ардак
  sex: u
  origin: turkic
  meaning:
    kk: Қадірлі, аяулы жан
    ru: Тот, кого чтут и берегут
- name:
    kk: Асыл
    ru: Асыл
  sex: u
  origin: arabic
  meaning:
    kk: Тектілік, қымбат қазына
    ru: Благородство, драгоценность
- name:
    kk: Бақыт
    ru: Бахыт
  sex: u
  origin: persian
  meaning:
    kk: Бақ, ырыс
    ru: Счастье
- name:
    kk: Береке
    ru: Береке
  sex: u
  origin: arabic
  meaning:
    kk: Молшылық, құт
    ru: Изобилие, благодать
- name:
    kk: Иман
    ru: Иман
  sex: u
  origin: arabic
  meaning:
    kk: Сенім
    ru: Вера
- name:
    kk: Нұр
    ru: Нур
  sex: u
  origin: arabic
  meaning:
    kk: Жарық, сәуле
    ru: Свет, луч
- name:
    kk: Райан
    ru: Райан
  sex: u
  origin: arabic
  meaning:
    kk: Шөлі қанған; жұмақ қақпасының аты
    ru: Утоливший жажду; название врат рая
- name:
    kk: Рахат
    ru: Рахат
  sex: u
  origin: arabic
  meaning:
    kk: Жан тыныштығы
    ru: Покой, отрада
- name:
    kk: Сағыныш
    ru: Сагыныш
  sex: u
  origin: turkic
  meaning:
    kk: Сағына күткен бала
    ru: Долгожданное дитя
- name:
    kk: Тілек
    ru: Тилек
  sex: u
  origin: turkic
  meaning:
    kk: Тілеп алған бала
    ru: Желанное дитя
