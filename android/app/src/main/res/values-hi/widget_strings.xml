<!-- Generated from src/i18n/locales/hi/native.json. -->
<resources>
    <string name="widget_name">आज</string>
    <string name="widget_description">आज का छोटा कदम, बिना कुछ निजी ज़ाहिर किए।</string>
    <string name="widget_invitation">शुरू करने के लिए ऐप खोलें</string>
    <string name="widget_preview_kind">सुनना</string>
    <string name="widget_preview_prompt">एक सवाल पूछें, फिर ठहरें</string>
</resources>
