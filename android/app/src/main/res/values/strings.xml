<resources>
    <string name="app_name">Weeknest</string>
</resources>
