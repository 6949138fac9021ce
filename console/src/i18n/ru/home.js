export default {
  home: {
    title: 'Главная',
    unsignedRecipes:
      '%{smart_count} рецепт ждёт подписи педиатра. |||| %{smart_count} рецепта ждут подписи педиатра. |||| %{smart_count} рецептов ждут подписи педиатра.',
    recipesSigned: 'Рецептов без подписи педиатра нет.',
    openRecipes: 'Открыть рецепты',
    rulesMissing: 'Правила на %{year} год ещё не опубликованы.',
    rulesPublished: 'Правила на этот год опубликованы.',
    startRules: 'Внести правила',
    openRules: 'Открыть правила',
    cardGaps: 'Недель без опубликованной карточки: %{count} из %{total}.',
    cardsComplete: 'Опубликованы все карточки: %{total}.',
    gridLegend: 'Пунктир — мамы не видят карточку. Сплошная рамка — есть неопубликованные правки.',
    unfinished: 'В работе',
    unfinishedText: 'Этих материалов и правок мамы пока не видят.',
    unsaved: 'Не сохранено: %{title}',
    unsavedVariant: 'Не сохранено: %{title}, вариант %{number}',
    unpublished: {
      draft:
        '%{kind}: %{smart_count} черновик |||| %{kind}: %{smart_count} черновика |||| %{kind}: %{smart_count} черновиков',
      changed: '%{kind}: %{smart_count} с правками',
    },
  },
};
