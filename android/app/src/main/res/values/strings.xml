<resources>
    <string name="app_name">CableAccount</string>
</resources>
