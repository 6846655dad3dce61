<!-- Generated from src/i18n/locales/vi/native.json. -->
<resources>
    <string name="widget_name">Hôm nay</string>
    <string name="widget_description">Bước nhỏ của hôm nay, với lời lẽ kín đáo.</string>
    <string name="widget_invitation">Mở ứng dụng để bắt đầu</string>
    <string name="widget_preview_kind">Lắng nghe</string>
    <string name="widget_preview_prompt">Hỏi một câu, rồi chờ</string>
</resources>
