<!-- Generated from src/i18n/locales/pl/native.json. -->
<resources>
    <string name="widget_name">Dzisiaj</string>
    <string name="widget_description">Mały krok na dziś w dyskretnych słowach.</string>
    <string name="widget_invitation">Otwórz aplikację, aby zacząć</string>
    <string name="widget_preview_kind">Słuchanie</string>
    <string name="widget_preview_prompt">Zadaj jedno pytanie i poczekaj</string>
</resources>
