<resources>
    <string name="app_name">장비로</string>
</resources>
