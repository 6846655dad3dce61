<!-- Generated from src/i18n/locales/ko/native.json. -->
<resources>
    <string name="widget_name">오늘</string>
    <string name="widget_description">오늘의 작은 한 걸음을 티 나지 않는 말로 보여 줘요.</string>
    <string name="widget_invitation">앱을 열어 시작해 보세요</string>
    <string name="widget_preview_kind">귀 기울이기</string>
    <string name="widget_preview_prompt">하나 묻고 기다리기</string>
</resources>
