<!-- Generated from src/i18n/locales/fr/native.json. -->
<resources>
    <string name="widget_name">Aujourd’hui</string>
    <string name="widget_description">Le petit pas du jour, en mots discrets.</string>
    <string name="widget_invitation">Ouvrez l’appli pour commencer</string>
    <string name="widget_preview_kind">Écoute</string>
    <string name="widget_preview_prompt">Poser une question, puis attendre</string>
</resources>
