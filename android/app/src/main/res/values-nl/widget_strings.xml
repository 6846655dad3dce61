<!-- Generated from src/i18n/locales/nl/native.json. -->
<resources>
    <string name="widget_name">Vandaag</string>
    <string name="widget_description">De kleine stap van vandaag, discreet verwoord.</string>
    <string name="widget_invitation">Open de app om te beginnen</string>
    <string name="widget_preview_kind">Luisteren</string>
    <string name="widget_preview_prompt">Stel één vraag en wacht dan</string>
</resources>
