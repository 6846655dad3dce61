<!-- Generated from src/i18n/locales/ru/native.json. -->
<resources>
    <string name="widget_name">Сегодня</string>
    <string name="widget_description">Маленький шаг на сегодня в нейтральных словах.</string>
    <string name="widget_invitation">Откройте приложение, чтобы начать</string>
    <string name="widget_preview_kind">Умение слушать</string>
    <string name="widget_preview_prompt">Задайте один вопрос и подождите</string>
</resources>
