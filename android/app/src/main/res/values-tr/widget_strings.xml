<!-- Generated from src/i18n/locales/tr/native.json. -->
<resources>
    <string name="widget_name">Bugün</string>
    <string name="widget_description">Bugünün küçük adımı, ayrıntı vermeyen sözlerle.</string>
    <string name="widget_invitation">Başlamak için uygulamayı aç</string>
    <string name="widget_preview_kind">Dinleme</string>
    <string name="widget_preview_prompt">Bir soru sor, sonra bekle</string>
</resources>
