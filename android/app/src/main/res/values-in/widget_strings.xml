<!-- Generated from src/i18n/locales/id/native.json. -->
<resources>
    <string name="widget_name">Hari Ini</string>
    <string name="widget_description">Langkah kecil hari ini, dengan kata-kata yang netral.</string>
    <string name="widget_invitation">Buka aplikasi untuk mulai</string>
    <string name="widget_preview_kind">Mendengarkan</string>
    <string name="widget_preview_prompt">Tanyakan satu hal, lalu tunggu</string>
</resources>
