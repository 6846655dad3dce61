<!-- Generated from src/i18n/locales/es/native.json. -->
<resources>
    <string name="widget_name">Hoy</string>
    <string name="widget_description">El pequeño paso de hoy, con palabras discretas.</string>
    <string name="widget_invitation">Abre la app para empezar</string>
    <string name="widget_preview_kind">Escucha</string>
    <string name="widget_preview_prompt">Haz una pregunta y espera</string>
</resources>
