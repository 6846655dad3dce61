<!-- Generated from src/i18n/locales/de/native.json. -->
<resources>
    <string name="widget_name">Heute</string>
    <string name="widget_description">Der kleine Schritt für heute, diskret formuliert.</string>
    <string name="widget_invitation">Öffne die App, um anzufangen</string>
    <string name="widget_preview_kind">Zuhören</string>
    <string name="widget_preview_prompt">Eine Frage stellen, dann warten</string>
</resources>
