<!-- Generated from src/i18n/locales/pt-BR/native.json. -->
<resources>
    <string name="widget_name">Hoje</string>
    <string name="widget_description">O pequeno passo de hoje, em palavras discretas.</string>
    <string name="widget_invitation">Abra o app para começar</string>
    <string name="widget_preview_kind">Escuta</string>
    <string name="widget_preview_prompt">Faça uma pergunta e espere</string>
</resources>
