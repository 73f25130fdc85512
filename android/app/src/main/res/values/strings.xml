<resources>
    <string name="app_name" translatable="false">Weeknest</string>
</resources>
