export default {
  home: {
    title: 'Басты бет',
    unsignedRecipes: '%{smart_count} рецепт педиатрдың растауын күтіп тұр.',
    recipesSigned: 'Педиатр растамаған рецепт жоқ.',
    openRecipes: 'Рецепттерді ашу',
    rulesMissing: '%{year} жылдың ережелері әлі жарияланбаған.',
    rulesPublished: 'Биылғы ережелер жарияланған.',
    startRules: 'Ережелерді енгізу',
    openRules: 'Ережелерді ашу',
    cardGaps: 'Карточкасы жарияланбаған апталар: %{count} / %{total}.',
    cardsComplete: '%{total} карточканың бәрі жарияланған.',
    gridLegend: 'Үзік жиек — карточка аналарға көрінбейді. Тұтас жиек — жарияланбаған түзету бар.',
    unfinished: 'Аяқталмаған жұмыс',
    unfinishedText: 'Бұл материалдар мен түзетулер аналарға әзірге көрінбейді.',
    unsaved: 'Сақталмаған: %{title}',
    unsavedVariant: 'Сақталмаған: %{title}, %{number}-мәтін',
    unpublished: {
      draft: '%{kind}: %{smart_count} жоба',
      changed: '%{kind}: түзетілгені — %{smart_count}',
    },
  },
};
