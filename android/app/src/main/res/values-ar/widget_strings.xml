<!-- Generated from src/i18n/locales/ar/native.json. -->
<resources>
    <string name="widget_name">اليوم</string>
    <string name="widget_description">خطوة اليوم الصغيرة، بكلمات تراعي الخصوصية.</string>
    <string name="widget_invitation">للبدء، يكفي فتح التطبيق</string>
    <string name="widget_preview_kind">الإصغاء</string>
    <string name="widget_preview_prompt">سؤال واحد، ثم انتظار</string>
</resources>
