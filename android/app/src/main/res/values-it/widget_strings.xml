<!-- Generated from src/i18n/locales/it/native.json. -->
<resources>
    <string name="widget_name">Oggi</string>
    <string name="widget_description">Il piccolo passo di oggi, con parole discrete.</string>
    <string name="widget_invitation">Apri l’app per iniziare</string>
    <string name="widget_preview_kind">Ascolto</string>
    <string name="widget_preview_prompt">Fai una domanda, poi aspetta</string>
</resources>
