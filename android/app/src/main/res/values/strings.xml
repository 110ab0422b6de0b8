<resources>
    <string name="app_name">Jangbiro</string>
</resources>
